import { standingOf, type Period } from '@insurance/domain/id-card';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useFormat } from '../../services/i18n';
import { Badge } from '../../ui';
import { useT } from './strings';
import { useToday } from './today';

/** A card in force has none: offline, nobody can vouch for more than its dates. */
export function StandingBadge({ card }: { card: Period }) {
  const t = useT();
  const format = useFormat();
  const standing = standingOf(card, useToday());

  if (standing === 'inForce') return null;
  if (standing === 'expired') return <Badge tone="danger" label={t('expired')} />;
  const label = t('starts', { date: format.date(card.effective) });
  return <Badge tone="info" icon={CalendarClock} label={label} />;
}
