import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { View } from 'react-native';
import { ErrorNotice, List, Row, space, Toggle } from '../../ui';
import type { Policy } from '../policy';
import { ConsentSheet, EmailSheet } from './PaperlessSheets';
import { useSetPreferences } from './queries';
import { useT } from './strings';

type Step = { ask: 'email'; toTurnOn: boolean; email: string } | { ask: 'consent'; email: string };

/** On takes an email and consent. Off takes one tap. */
export function Paperless({ policy }: { policy: Policy }) {
  const t = useT();
  const save = useSetPreferences(policy.id);
  const [step, setStep] = useState<Step>();
  const email = policy.deliveryEmail ?? '';
  const isOn = (save.isPending ? save.variables.paperless : undefined) ?? policy.paperless;

  function show(next?: Step) {
    if (!save.isPending) save.reset();
    setStep(next);
  }

  function toggle(on: boolean) {
    if (!on) return save.mutate({ paperless: false });
    show(email ? { ask: 'consent', email } : { ask: 'email', toTurnOn: true, email });
  }

  const closing = { onSuccess: () => setStep(undefined) };
  const sheet = { busy: save.isPending, error: save.error, onClose: () => show() };

  return (
    <>
      <List>
        <View style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
          <Toggle
            label={t('paperless.label')}
            detail={isOn ? t('paperless.on') : t('paperless.off')}
            value={isOn}
            onChange={toggle}
          />
        </View>
        <Row
          icon={Mail}
          title={t('paperless.email')}
          detail={email || t('paperless.noEmail')}
          onPress={() => show({ ask: 'email', toTurnOn: false, email })}
        />
      </List>
      {!step && <ErrorNotice error={save.error} />}

      {step?.ask === 'email' && (
        <EmailSheet
          {...sheet}
          {...step}
          onDone={(deliveryEmail) =>
            step.toTurnOn
              ? show({ ask: 'consent', email: deliveryEmail })
              : save.mutate({ deliveryEmail }, closing)
          }
        />
      )}
      {step?.ask === 'consent' && (
        <ConsentSheet
          {...sheet}
          email={step.email}
          onOtherEmail={() => show({ ask: 'email', toTurnOn: true, email: step.email })}
          onAgree={(consentVersion) =>
            save.mutate({ paperless: true, deliveryEmail: step.email, consentVersion }, closing)
          }
        />
      )}
    </>
  );
}
