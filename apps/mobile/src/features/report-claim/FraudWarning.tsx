import { parseState } from '@insurance/domain/states';
import { wordingFor } from '@insurance/domain/wording';
import Scale from 'lucide-react-native/icons/scale';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import { Notice } from '../../ui';
import { Select, stateOptionsIn } from '../../ui/form';
import { useStateOf } from '../location';
import type { Draft } from './draft';
import { useT } from './strings';
import { useChosenPolicy } from './use-chosen-policy';

/** The state that ends `5 Elm St, Albany, NY 12207`. With no comma, `Elm Ct` would be Connecticut. */
const stateTypedIn = (address: string) => parseState(/,([^,]*)$/.exec(address)?.[1] ?? '');

/**
 * The wording of the policy's state. A guest is never told that, so the place of the loss decides,
 * and where the API cannot place it, as with no signal, the reporter is asked.
 */
export function FraudWarning({ form }: { form: UseFormReturn<Draft> }) {
  const t = useT();
  const language = useLanguage();
  const { fraudWarning } = useInsurer();
  const [policyNumber, where, chosen] = useWatch({
    control: form.control,
    name: ['policyNumber', 'where', 'stateOfLoss'],
  });
  const { policy } = useChosenPolicy(policyNumber);
  const lookup = useStateOf(where);

  const known = policy?.state ?? lookup.state;
  const state = known ?? chosen ?? stateTypedIn(where.address);
  const dependsOnState = Object.keys(fraudWarning.states).length > 0;

  return (
    <>
      {dependsOnState && !known && !lookup.isAwaited && (
        <Select
          label={t('stateOfLoss')}
          options={stateOptionsIn(language)}
          value={state}
          onChange={(picked) => form.setValue('stateOfLoss', picked)}
        />
      )}
      <Notice
        quiet
        tone="neutral"
        icon={Scale}
        title={t('fraudWarning')}
        message={wordingFor(fraudWarning, state, language)}
      />
    </>
  );
}
