import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttemptProgress } from './AttemptProgress';
import type { PaymentFlow } from './use-payment-flow';

/** Shows a payment in progress in place of the form, which keeps what was typed for another try. */
export function Paying({ flow, children }: { flow: PaymentFlow; children: ReactNode }) {
  const { attempt } = flow;
  return (
    <>
      {attempt && (
        <AttemptProgress
          key={`${attempt.startedAt} ${flow.sentAt}`}
          flow={flow}
          attempt={attempt}
        />
      )}
      <View style={attempt ? styles.hidden : styles.shown}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
