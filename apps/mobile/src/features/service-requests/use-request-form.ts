import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { nowhere } from '@insurance/domain/location';
import type { ServiceKind } from '@insurance/domain/service';
import { newServiceRequest, serviceForms } from '@insurance/domain/service-request';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { apiAs, callerOf } from '../../services/api';
import { useSubmit } from '../../services/forms';
import { useAppNavigation } from '../../services/navigation';
import { useAccountId } from '../../services/session';
import { accountRequestsQuery, follow, requestQuery } from '../open-requests';
import { draftOf, type Answers } from './draft';
import type { OnFile } from './on-file';

/** What earlier steps have settled. */
type Given = { kind: ServiceKind; subtype?: Answers['subtype']; everyoneSafe?: boolean };

function toRequest(given: Given, { whereabouts, policyNumber, ...answers }: Answers) {
  const { position, address, landmark } = whereabouts;
  const location = position ?? { locationText: address };
  return newServiceRequest.parse({
    ...given,
    ...answers,
    ...location,
    landmark,
    policyNumber: policyNumber || null,
  });
}

/** The form behind Roadside and Glass Repair. It sends at once or fails: nothing is queued. */
export function useRequestForm(given: Given, onFile: OnFile) {
  const accountId = useAccountId();
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const [draft] = useState(() => draftOf(accountId, given.kind));
  const [firstVehicle] = onFile.vehicles;

  const form = useForm<Answers>({
    resolver: zodResolver(serviceForms[given.kind] as ZodType<Answers, Answers>),
    defaultValues: {
      whereabouts: nowhere,
      vehicle: firstVehicle?.name ?? '',
      policyNumber: firstVehicle?.policyNumber ?? '',
      reporterName: onFile.name,
      reporterPhone: onFile.phone,
      ...draft.answers(),
      ...(given.subtype && { subtype: given.subtype }),
    },
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => draft.save(values) }),
    [form, draft],
  );

  const sending = useSubmit(form, async (answers) => {
    const position = draft.steadied(answers.whereabouts.position);
    const whereabouts = { ...answers.whereabouts, position };
    const body = toRequest(given, { ...answers, whereabouts });
    const header = { 'Idempotency-Key': await draft.keyFor(body, position) };
    const api = apiAs(callerOf(accountId));
    const { token, ...request } = await unwrap(
      api.POST('/service-requests', { body, params: { header } }),
    );

    client.setQueryData(requestQuery(request.id).queryKey, request);
    void client.invalidateQueries({ queryKey: accountRequestsQuery.queryKey, exact: true });
    // The request is made, so its reference is shown even if the device cannot keep it.
    await Promise.allSettled([token && follow({ token, request }), draft.clear()]);
    navigation.replace('ServiceRequest', { requestId: request.id });
  });

  return { form, ...sending };
}
