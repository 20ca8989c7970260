import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { CardInput } from '../../platform/stripe';
import type { CardInputHandle } from '../../platform/stripe-contract';
import { Button, Field, Notice, useInputStyles, useTheme } from '../../ui';
import { fromStripe, type FieldsProps } from './new-method';
import { useT } from './strings';

export function StripeCardFields({
  ref,
  publishableKey,
}: FieldsProps & { publishableKey: string }) {
  const t = useT();
  const { colors } = useTheme();
  const { box } = useInputStyles(undefined);
  const input = useRef<CardInputHandle>(null);
  const [isUnavailable, setUnavailable] = useState(false);

  useImperativeHandle(ref, () => ({
    tokenise: async () => input.current && fromStripe('card', input.current.tokenise()),
  }));

  if (isUnavailable) return <ProcessorUnreachable onRetry={() => setUnavailable(false)} />;
  return (
    <Field label={t('card.details')} hint={t('card.private')}>
      {() => (
        <View style={[box, { justifyContent: 'center' }]}>
          <CardInput
            ref={input}
            publishableKey={publishableKey}
            label={t('card.details')}
            colors={{
              text: colors.ink,
              placeholder: colors.inkMuted,
              error: colors.danger,
              background: colors.surface,
            }}
            onUnavailable={() => setUnavailable(true)}
          />
        </View>
      )}
    </Field>
  );
}

export function ProcessorUnreachable({ onRetry }: { onRetry: () => void }) {
  const t = useT();
  return (
    <Notice tone="warning" message={t('processorUnreachable')}>
      <Button kind="secondary" label={t('tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
