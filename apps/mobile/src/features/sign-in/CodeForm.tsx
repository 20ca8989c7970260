import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@insurance/api-client';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  codeFields,
  SHORTEST_PASSWORD,
} from '@insurance/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useDeployment } from '../../services/deployment';
import { useSubmit } from '../../services/forms';
import { useAppNavigation } from '../../services/navigation';
import {
  Button,
  ConsoleLink,
  DemoHint,
  ErrorNotice,
  Heading,
  Notice,
  Screen,
  Stack,
  Text,
  useAnnouncement,
} from '../../ui';
import { FormText } from '../../ui/form';
import { enter } from './sign-in';
import { useT } from './strings';

export interface CodeAndPassword {
  code: string;
  password: string;
}

interface Props {
  sent: string;
  finishLabel: string;
  sendAgain: () => Promise<unknown>;
  finish: (typed: CodeAndPassword) => Promise<Schemas['Session']>;
  onCorrect: () => void;
}

/** The second half of an activation and of a reset: the emailed code, and a password. */
export function CodeForm({ sent, finishLabel, sendAgain, finish, onCorrect }: Props) {
  const t = useT();
  const navigation = useAppNavigation();
  const { demo } = useDeployment();
  const form = useForm({
    resolver: zodResolver(codeFields),
    defaultValues: { code: '', password: '' },
  });
  const resend = useMutation({ mutationFn: sendAgain });
  const { submit, busy, error } = useSubmit(form, async (typed) => {
    await enter(await finish(typed));
    navigation.reset({ routes: [{ name: 'Dashboard' }] });
  });
  useAnnouncement(`${t('code.check')}. ${sent}`);

  return (
    <Screen footer={<Button label={finishLabel} busy={busy} onPress={submit} />}>
      <Stack gap="xs">
        <Heading variant="title">{t('code.check')}</Heading>
        <Text>{sent}</Text>
      </Stack>
      <ErrorNotice error={error} />
      <FormText
        control={form.control}
        name="code"
        kind="oneTimeCode"
        autoFocus
        label={t('code.label')}
        hint={t('code.hint', { digits: CODE_DIGITS, minutes: CODE_MINUTES })}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('code.newPassword')}
        hint={t('code.passwordHint', { shortest: SHORTEST_PASSWORD })}
        onSubmitEditing={submit}
      />
      {demo && (
        <DemoHint message={t('demo.code')}>
          <ConsoleLink page="sent" label={t('demo.openSent')} />
        </DemoHint>
      )}
      <Text variant="caption" color="inkMuted">
        {t('code.noEmail')}
      </Text>
      {resend.isSuccess && <Notice tone="success" message={t('code.sentAgain')} />}
      <ErrorNotice error={resend.error} />
      <Stack gap="none">
        <Button
          kind="plain"
          label={t('code.again')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button kind="plain" label={t('code.change')} onPress={onCorrect} />
      </Stack>
    </Screen>
  );
}
