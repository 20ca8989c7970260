import { zodResolver } from '@hookform/resolvers/zod';
import { deliveryFields } from '@insurance/domain/documents';
import { useForm } from 'react-hook-form';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import { Button, ErrorNotice, Notice, Sheet, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { useT } from './strings';

interface SheetProps {
  email: string;
  busy: boolean;
  error: unknown;
  onClose: () => void;
}

interface EmailSheetProps extends SheetProps {
  toTurnOn: boolean;
  onDone: (email: string) => void;
}

export function EmailSheet({ email, toTurnOn, busy, error, onClose, onDone }: EmailSheetProps) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(deliveryFields),
    defaultValues: { deliveryEmail: email },
  });
  const submit = () => void form.handleSubmit(({ deliveryEmail }) => onDone(deliveryEmail))();

  return (
    <Sheet
      visible
      title={toTurnOn ? t('paperless.emailFirst') : t('paperless.email')}
      onClose={onClose}
      footer={
        <Button
          label={toTurnOn ? t('paperless.next') : t('paperless.save')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Text>{t('paperless.emailHelp')}</Text>
      <FormText
        control={form.control}
        name="deliveryEmail"
        kind="email"
        label={t('paperless.email')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}

interface ConsentSheetProps extends SheetProps {
  onOtherEmail: () => void;
  /** With the version of the disclosure that was shown. */
  onAgree: (version: string) => void;
}

/** The disclosure that the E-SIGN Act requires before documents may stop coming on paper. */
export function ConsentSheet({
  email,
  busy,
  error,
  onClose,
  onOtherEmail,
  onAgree,
}: ConsentSheetProps) {
  const t = useT();
  const language = useLanguage();
  const { version, text } = useInsurer().paperlessConsent;

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('paperless.agree')} busy={busy} onPress={() => onAgree(version)} />
    </>
  );

  return (
    <Sheet visible title={t('paperless.terms')} onClose={onClose} footer={footer}>
      <Text selectable>{text[language]}</Text>
      <Notice quiet message={t('paperless.goesTo', { email })}>
        <Button compact kind="secondary" label={t('paperless.otherEmail')} onPress={onOtherEmail} />
      </Notice>
    </Sheet>
  );
}
