/** What and whom a policy covers. */
import { nameOfVehicle } from '@insurance/domain/change';
import { dateIn } from '@insurance/domain/dates';
import Car from 'lucide-react-native/icons/car';
import UserRound from 'lucide-react-native/icons/user-round';
import { useFormat } from '../../services/i18n';
import { Badge, List, Row, Section } from '../../ui';
import type { PolicyDetail } from './queries';
import { useT } from './strings';

/** The badge of a vehicle or driver that is yet to join the policy, or is about to leave it. */
function useStayBadge() {
  const t = useT();
  const format = useFormat();

  return function stayBadge(stay: { addedOn: string | null; removedOn: string | null }) {
    const { addedOn, removedOn } = stay;
    if (addedOn && addedOn > dateIn()) {
      return <Badge tone="info" label={t('joins', { date: format.date(addedOn) })} />;
    }
    if (!removedOn) return null;
    return <Badge tone="warning" label={t('leaves', { date: format.date(removedOn) })} />;
  };
}

export function Vehicles({ vehicles }: PolicyDetail) {
  const t = useT();
  const stayBadge = useStayBadge();
  if (vehicles.length === 0) return null;

  return (
    <Section title={t('vehicles')}>
      <List>
        {vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon={Car}
            title={nameOfVehicle(vehicle)}
            detail={`VIN ${vehicle.vin}`}
          >
            {stayBadge(vehicle)}
          </Row>
        ))}
      </List>
    </Section>
  );
}

export function Drivers({ drivers }: PolicyDetail) {
  const t = useT();
  const stayBadge = useStayBadge();
  if (drivers.length === 0) return null;

  return (
    <Section title={t('drivers')}>
      <List>
        {drivers.map((driver) => (
          <Row
            key={driver.id}
            icon={UserRound}
            title={driver.name}
            detail={t('license', { state: driver.licenceState, number: driver.licenceNumber })}
          >
            {stayBadge(driver)}
          </Row>
        ))}
      </List>
    </Section>
  );
}
