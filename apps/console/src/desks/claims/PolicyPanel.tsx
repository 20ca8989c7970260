import { linkFields } from '@insurance/domain/claim-fields';
import { dateIn } from '@insurance/domain/dates';
import { Anchor, Button, Divider, Group, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { TriangleAlert } from 'lucide-react';
import { Link } from 'react-router';
import { api, deployment, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { Facts, FormDialog, Panel, showDate, showMoney, showName, Status } from '../../ui';
import { ClaimStatusMark } from './marks';
import { PhoneLink } from './ReportPanel';

type Claim = Schemas['StaffClaim'];

const dayOfLoss = ({ lossAt }: { lossAt: string }) =>
  dateIn(deployment.insurer.timeZone, new Date(lossAt));

function LinkDialog({ claim, onClose }: { claim: Claim; onClose(): void }) {
  const form = useForm({
    initialValues: { policyNumber: claim.policyNumber },
    validate: validateWith(linkFields),
  });
  const linking = useAction(
    (body: typeof form.values) =>
      unwrap(api.PUT('/staff/claims/{id}/policy', { params: { path: { id: claim.id } }, body })),
    { done: 'Policy linked', form, onSuccess: onClose },
  );
  return (
    <FormDialog
      title="Link to a policy"
      submitLabel="Link"
      action={linking}
      onSubmit={form.onSubmit((values) => linking.mutate(values))}
      onClose={onClose}
    >
      <TextInput
        label="Policy number"
        description="Neither the reporter nor the holder is told."
        data-autofocus
        {...form.getInputProps('policyNumber')}
      />
    </FormDialog>
  );
}

function PolicyFacts({ claim, policy }: { claim: Claim; policy: NonNullable<Claim['policy']> }) {
  const day = dayOfLoss(claim);
  const term = policy.terms.findLast(
    ({ effective, expires }) => effective <= day && day <= expires,
  );
  const damaged = policy.vehicles.find(({ id }) => id === claim.vehicleId);
  const coverages = policy.coverages.filter(({ vin }) => !vin || !damaged || vin === damaged.vin);
  const warning = (words: string) => (
    <Status tone="danger" icon={TriangleAlert}>
      {words}
    </Status>
  );

  return (
    <>
      <Facts
        facts={{
          Number: `${policy.number} (${policy.type})`,
          'Typed as': claim.policyNumber !== policy.number && claim.policyNumber,
          Holder: policy.holderName,
          Phone: policy.holderPhone && <PhoneLink phone={policy.holderPhone} />,
          Status:
            policy.status === 'active'
              ? 'Active'
              : warning(policy.status === 'lapsed' ? 'Lapsed' : 'Canceled'),
          Term: term
            ? `${showDate(term.effective)} to ${showDate(term.expires)}`
            : warning('None on file for the day of loss'),
          Vehicles: policy.vehicles
            .map(({ year, make, model }) => `${year} ${make} ${model}`)
            .join('\n'),
          Drivers: policy.drivers.map(({ name }) => name).join('\n'),
        }}
      />
      {coverages.length > 0 && <Divider label="Coverages today" labelPosition="left" />}
      {coverages.map(({ name, vin, limit, deductible }) => (
        <Group key={name + vin} justify="space-between" gap={0}>
          <Text size="xs">
            {name}
            {vin && !damaged && ` (VIN …${vin.slice(-4)})`}
          </Text>
          <Text size="xs" c="dimmed">
            {limit}
            {deductible && `, ${showMoney(deductible)} ded.`}
          </Text>
        </Group>
      ))}
    </>
  );
}

export function PolicyPanel({ claim }: { claim: Claim }) {
  const [isLinking, { open, close }] = useDisclosure();
  const { policy, related } = claim;
  return (
    <Panel
      title="Policy"
      actions={
        !claim.inAccount && (
          <Button variant="default" size="xs" onClick={open}>
            {policy ? 'Change link' : 'Link to a policy'}
          </Button>
        )
      }
    >
      {policy ? (
        <PolicyFacts claim={claim} policy={policy} />
      ) : (
        <Text>The reporter typed {claim.policyNumber}, which matched no policy.</Text>
      )}
      {related.length > 0 && <Divider label="Other claims" labelPosition="left" />}
      {related.map((other) => (
        <Group key={other.id} justify="space-between" gap={4}>
          <Anchor component={Link} to={`/claims/${other.id}`}>
            {showName(other.lossType)}, {showDate(dayOfLoss(other))}
          </Anchor>
          <ClaimStatusMark {...other} />
        </Group>
      ))}
      {isLinking && <LinkDialog claim={claim} onClose={close} />}
    </Panel>
  );
}
