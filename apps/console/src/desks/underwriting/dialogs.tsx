import { QUOTE_DAYS, quoteFields, rejectionFields } from '@insurance/domain/change-fields';
import type { Language } from '@insurance/domain/language';
import { parseMoney, toDecimal } from '@insurance/domain/money';
import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { FormDialog, ReasonDialog, showDate, withLanguage } from '../../ui';
import type { ChangeRequest } from './Stage';

interface DialogProps {
  request: ChangeRequest;
  language: Language;
  onClose(): void;
}

/** What cannot be read as money is passed on as it is, for the schema to refuse. */
function asDecimal(typed: string) {
  const amount = parseMoney(typed.replace(/^\s*\+/, ''));
  return amount === null ? typed : toDecimal(amount);
}

const validity = [3, QUOTE_DAYS, 14, 30].map((days) => ({
  value: `${days}`,
  label: `${days} days`,
}));

export function QuoteDialog({
  request,
  language,
  terms,
  onClose,
}: DialogProps & { terms: Schemas['Term'][] }) {
  const { id, quote, effectiveDate } = request;
  const term = terms.findLast(
    ({ effective, expires }) => effective <= effectiveDate && effectiveDate < expires,
  );
  const initialValues = {
    premiumDelta: quote?.premiumDelta ?? '',
    dueNow: quote && quote.dueNow !== quote.premiumDelta ? quote.dueNow : '',
    periodEnd: quote?.periodEnd ?? term?.expires ?? '',
    validDays: `${QUOTE_DAYS}`,
    note: quote?.note ?? '',
  };
  const toQuote = (values: typeof initialValues) => ({
    ...values,
    premiumDelta: asDecimal(values.premiumDelta),
    dueNow: values.dueNow.trim() ? asDecimal(values.dueNow) : undefined,
    validDays: Number(values.validDays),
  });

  const form = useForm({
    initialValues,
    validate: (values) => validateWith(quoteFields)(toQuote(values)),
  });
  const action = useAction(
    (body: ReturnType<typeof toQuote>, header) =>
      unwrap(
        api.POST('/staff/change-requests/{id}/quote', { params: { path: { id }, header }, body }),
      ),
    { done: 'Quote sent', form, onSuccess: onClose },
  );

  return (
    <FormDialog
      title="Quote this change"
      submitLabel="Send quote"
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(toQuote(values)))}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label="Change in premium"
        description={`From ${showDate(effectiveDate)} to the end of the period. Negative lowers it`}
        leftSection="$"
        {...form.getInputProps('premiumDelta')}
      />
      <TextInput
        label="Due now (optional)"
        description="Goes on the current bill at acceptance. Left empty, all of it does"
        leftSection="$"
        {...form.getInputProps('dueNow')}
      />
      <SimpleGrid cols={2}>
        <TextInput type="date" label="Period ends" {...form.getInputProps('periodEnd')} />
        <NativeSelect label="Good for" data={validity} {...form.getInputProps('validDays')} />
      </SimpleGrid>
      <Textarea
        label="Note (optional)"
        description={withLanguage('The customer reads it.', language)}
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}

export function RejectDialog({ request, language, onClose }: DialogProps) {
  const params = { path: { id: request.id } };
  return (
    <ReasonDialog
      isGrave
      title="Reject this change"
      hint={withLanguage('The customer reads it.', language)}
      submitLabel="Reject request"
      done="Request rejected"
      schema={rejectionFields}
      send={(body) => unwrap(api.POST('/staff/change-requests/{id}/reject', { params, body }))}
      onClose={onClose}
    />
  );
}
