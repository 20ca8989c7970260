import { SHORTEST_PASSWORD } from '@insurance/domain/credentials';
import { enrollmentFields } from '@insurance/domain/staff';
import { Anchor, Code, Group, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import { Link, useLocation, useNavigate } from 'react-router';
import { api, unwrap, useAction, validateWith, type Schemas } from '../services';
import { setSession } from '../services/session';
import { BusyButton, Entrance, Loading, ProblemAlert } from '../ui';
import { CodeInput } from './CodeInput';

function Enrollment({
  token,
  invitation,
}: {
  token: string;
  invitation: Schemas['OpenedInvitation'];
}) {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { password: '', code: '' },
    validate: validateWith(enrollmentFields),
  });
  const accepting = useAction(
    (values: typeof form.values) =>
      unwrap(api.POST('/staff/invitation/accept', { body: { ...values, token } })),
    {
      form,
      onSuccess({ user, accessToken }) {
        void navigate('/', { replace: true });
        setSession({ user, accessToken });
      },
    },
  );

  return (
    <form noValidate onSubmit={form.onSubmit((values) => accepting.mutate(values))}>
      <Stack gap="sm">
        <TextInput label="Email" autoComplete="username" readOnly value={invitation.email} />
        <TextInput
          label="New password"
          description={`At least ${SHORTEST_PASSWORD} characters. A few unrelated words work well.`}
          type="password"
          autoComplete="new-password"
          autoFocus
          {...form.getInputProps('password')}
        />
        <Group justify="center" my="xs">
          <QRCodeSVG
            value={invitation.otpauthUri}
            size={148}
            marginSize={4}
            title="QR code for your authenticator app"
            style={{ flex: 'none' }}
          />
          <Stack gap="xs" flex="1 1 9rem" miw={0}>
            <Text>Scan this with an authenticator app, or type the key.</Text>
            <Code>{invitation.secret.match(/.{1,4}/g)?.join(' ')}</Code>
          </Stack>
        </Group>
        <CodeInput {...form.getInputProps('code')} />
        <ProblemAlert error={accepting.error} />
        <BusyButton type="submit" mt="xs" isBusy={accepting.isPending}>
          Finish and sign in
        </BusyButton>
      </Stack>
    </form>
  );
}

export default function InvitationPage() {
  const token = useLocation().hash.slice(1);
  const { data: invitation, error } = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => unwrap(api.POST('/staff/invitation/open', { body: { token } })),
    staleTime: 'static',
    refetchInterval: false,
  });

  return (
    <Entrance title="Set up your account">
      {invitation && <Enrollment token={token} invitation={invitation} />}
      {!invitation && !error && <Loading />}
      <ProblemAlert error={error} />
      {error && (
        <Anchor component={Link} to="/">
          Go to sign-in
        </Anchor>
      )}
    </Entrance>
  );
}
