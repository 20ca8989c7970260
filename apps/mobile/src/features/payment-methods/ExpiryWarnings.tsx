import { describeInstrument, formatExpiry } from '@insurance/domain/instrument';
import { useLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Button, Notice } from '../../ui';
import { useSavedMethods } from './queries';
import { useT } from './strings';

/** One notice for the saved cards that have expired or soon will, or for the one with `methodId`. */
export function ExpiryWarnings({ methodId }: { methodId?: string }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const methods = (useSavedMethods().data ?? []).filter(({ id }) => !methodId || id === methodId);

  const warnings = methods.flatMap(({ expiry, expiryState, ...card }) => {
    if (!expiry || expiryState === 'valid') return [];
    const words = { card: describeInstrument(card, language), month: formatExpiry(expiry) };
    return t(`warning.${expiryState}`, words);
  });
  if (warnings.length === 0) return null;

  return (
    <Notice quiet tone="warning" message={warnings.join(' ')}>
      <Button
        kind="secondary"
        label={t('warning.action')}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
    </Notice>
  );
}
