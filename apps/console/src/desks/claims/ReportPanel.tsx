import { verificationFields } from '@insurance/domain/claim-fields';
import { Anchor, Button, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { api, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { Facts, FormDialog, Panel, showInstant } from '../../ui';
import { describeReporter } from './marks';

type Props = { claim: Schemas['StaffClaim'] };

const inOneLine = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

export function ReportPanel({ claim }: Props) {
  const { otherParties = [], witnesses = [], policeDepartment, policeReportNumber } = claim.scene;
  const parties = otherParties.map(({ name, phone, vehicle, plate, insurer, policyNumber }) =>
    inOneLine(
      name,
      phone,
      vehicle,
      plate && `plate ${plate}`,
      insurer,
      policyNumber && `policy ${policyNumber}`,
    ),
  );
  const vin = claim.policy?.vehicles.find(({ id }) => id === claim.vehicleId)?.vin;

  return (
    <Panel title="Report">
      <Text style={{ whiteSpace: 'pre-wrap' }}>{claim.description}</Text>
      <Facts
        facts={{
          When: showInstant(claim.lossAt),
          Where: claim.locationText,
          Position:
            claim.lat !== null &&
            claim.lng !== null &&
            `${claim.lat.toFixed(5)}, ${claim.lng.toFixed(5)}`,
          Injuries: claim.injuries ? 'Yes' : 'No',
          Damaged: inOneLine(claim.vehicleText ?? undefined, vin),
          'Other party': parties.join('\n'),
          Witnesses: witnesses.map(({ name, phone }) => inOneLine(name, phone)).join('\n'),
          Police: inOneLine(policeDepartment, policeReportNumber && `report ${policeReportNumber}`),
        }}
      />
    </Panel>
  );
}

export function PhoneLink({ phone }: { phone: string }) {
  return <Anchor href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{phone}</Anchor>;
}

function VerifyDialog({ claim, onClose }: Props & { onClose(): void }) {
  const form = useForm({
    initialValues: { verifiedBy: '' },
    validate: validateWith(verificationFields),
  });
  const joining = useAction(
    (body: typeof form.values) =>
      unwrap(api.POST('/staff/claims/{id}/join', { params: { path: { id: claim.id } }, body })),
    { done: "The claim is in the holder's account", form, onSuccess: onClose },
  );
  return (
    <FormDialog
      title="Verify the reporter"
      submitLabel="Add to account"
      action={joining}
      onSubmit={form.onSubmit((values) => joining.mutate(values))}
      onClose={onClose}
    >
      <Text>
        The claim and its messages move into the account of {claim.policy?.holderName} for good, and
        can no longer be opened as a guest. A policy number and ZIP prove nothing, so call the
        number on the policy.
      </Text>
      <TextInput
        label="How you verified them"
        description="Kept in the audit trail."
        data-autofocus
        {...form.getInputProps('verifiedBy')}
      />
    </FormDialog>
  );
}

export function ReporterPanel({ claim }: Props) {
  const [isVerifying, { open, close }] = useDisclosure();
  const canJoin = !claim.inAccount && claim.matched && claim.reporterRole === 'insured';
  return (
    <Panel
      title="Reporter"
      actions={
        canJoin && (
          <Button variant="default" size="xs" onClick={open}>
            Verify reporter
          </Button>
        )
      }
    >
      <Facts
        facts={{
          Name: claim.reporterName,
          Phone: claim.reporterPhone && <PhoneLink phone={claim.reporterPhone} />,
          Role: describeReporter(claim),
        }}
      />
      {!claim.inAccount && (
        <Text size="xs" c="dimmed">
          Nobody has checked who this is. Keep the policy's details out of your replies.
        </Text>
      )}
      {isVerifying && <VerifyDialog claim={claim} onClose={close} />}
    </Panel>
  );
}
