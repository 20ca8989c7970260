import { cancellation, dispatchOrder, type DispatchOrder } from '@insurance/domain/service-request';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith } from '../../services';
import { FormDialog, ReasonDialog, withLanguage } from '../../ui';
import type { ServiceRequest } from './naming';

interface DialogProps {
  request: ServiceRequest;
  onClose(): void;
}

/** A truck is promised in minutes from now, and a glass repair for a day and an hour. */
const arrivalFields = {
  roadside: {
    input: { label: 'Arrives in (minutes)', inputMode: 'numeric' },
    toInstant: (minutes: string) => new Date(Date.now() + Number(minutes.trim() || NaN) * 60_000),
  },
  glass: {
    input: {
      label: 'Appointment',
      type: 'datetime-local',
      description: "In this computer's time zone",
    },
    toInstant: (time: string) => new Date(time),
  },
} as const;

export function DispatchDialog({ request, onClose }: DialogProps) {
  const arrival = arrivalFields[request.kind];
  const initialValues = {
    provider: request.provider ?? '',
    providerPhone: request.providerPhone ?? '',
    arrivalAt: '',
  };
  const toOrder = (values: typeof initialValues): DispatchOrder => ({
    provider: values.provider,
    providerPhone: values.providerPhone.trim() || null,
    arrivalAt: arrival.toInstant(values.arrivalAt).toJSON(),
  });

  const form = useForm({
    initialValues,
    validate(values) {
      const errors = validateWith(dispatchOrder)(toOrder(values));
      return errors.arrivalAt
        ? { ...errors, arrivalAt: 'Enter when the provider will arrive.' }
        : errors;
    },
  });
  const action = useAction(
    (body: DispatchOrder) =>
      unwrap(
        api.POST('/staff/service-requests/{id}/dispatch', {
          params: { path: { id: request.id } },
          body,
        }),
      ),
    { done: 'Dispatched', form, onSuccess: onClose },
  );

  return (
    <FormDialog
      title={`Dispatch ${request.reference}`}
      submitLabel="Dispatch"
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(toOrder(values)))}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label="Provider"
        description="The caller sees all of this"
        {...form.getInputProps('provider')}
      />
      <TextInput
        label="Provider's phone (optional)"
        type="tel"
        {...form.getInputProps('providerPhone')}
      />
      <TextInput {...arrival.input} {...form.getInputProps('arrivalAt')} />
    </FormDialog>
  );
}

export function CancelDialog({ request, onClose }: DialogProps) {
  const params = { path: { id: request.id } };
  return (
    <ReasonDialog
      isGrave
      title={`Cancel ${request.reference}`}
      hint={withLanguage('The caller reads it.', request.language)}
      submitLabel="End the request"
      done="Canceled"
      schema={cancellation}
      send={(body) => unwrap(api.POST('/staff/service-requests/{id}/cancel', { params, body }))}
      onClose={onClose}
    />
  );
}
