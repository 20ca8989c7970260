import { earlyOutcomes, type ClaimStatus } from '@insurance/domain/claim';
import { claimEventFields } from '@insurance/domain/claim-fields';
import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { FormDialog, showName, withLanguage } from '../../ui';

export interface Move {
  title: string;
  status: ClaimStatus;
  isEarly?: boolean;
}

interface Props {
  claim: Schemas['StaffClaim'];
  move: Move;
  onClose(): void;
}

const outcomes = earlyOutcomes.map((value) => ({ value, label: showName(value) }));

export function UpdateDialog({ claim, move: { title, status, isEarly }, onClose }: Props) {
  const initialValues = {
    outcome: 'withdrawn' as (typeof earlyOutcomes)[number],
    note: '',
    nextStep: '',
    expectedOn: '',
    amountPaid: '',
  };
  const toUpdate = (values: typeof initialValues) => ({
    status,
    note: values.note,
    outcome: isEarly ? values.outcome : undefined,
    nextStep: values.nextStep || undefined,
    expectedOn: values.expectedOn || undefined,
    amountPaid: values.amountPaid || undefined,
  });
  const form = useForm({
    initialValues,
    validate: (values) => validateWith(claimEventFields)(toUpdate(values)),
  });
  const posting = useAction(
    (body: ReturnType<typeof toUpdate>, header) =>
      unwrap(
        api.POST('/staff/claims/{id}/events', { params: { path: { id: claim.id }, header }, body }),
      ),
    { done: 'Claim updated', form, onSuccess: onClose },
  );

  return (
    <FormDialog
      title={title}
      submitLabel={title}
      isGrave={isEarly}
      action={posting}
      onSubmit={form.onSubmit((values) => posting.mutate(toUpdate(values)))}
      onClose={onClose}
    >
      {isEarly && (
        <NativeSelect
          label="Outcome"
          data={outcomes}
          data-autofocus
          {...form.getInputProps('outcome')}
        />
      )}
      {status === 'settled' && (
        <TextInput
          label="Amount paid"
          description={
            claim.amountPaid
              ? 'Only to correct the total.'
              : 'The total after the deductible. It may be 0.'
          }
          leftSection="$"
          inputMode="decimal"
          data-autofocus
          {...form.getInputProps('amountPaid')}
        />
      )}
      <Textarea
        label={isEarly ? 'Reason' : 'Note'}
        description={withLanguage(
          isEarly
            ? 'The reporter sees it. A closed claim cannot be reopened.'
            : 'The reporter sees it on their timeline.',
          claim.language,
        )}
        autosize
        minRows={3}
        data-autofocus
        {...form.getInputProps('note')}
      />
      {status !== 'closed' && (
        <>
          <TextInput label="What happens next" {...form.getInputProps('nextStep')} />
          <TextInput label="Expected by" type="date" {...form.getInputProps('expectedOn')} />
        </>
      )}
    </FormDialog>
  );
}
