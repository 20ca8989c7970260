import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import type { ChangeKind } from '@insurance/domain/change';
import { refusalOf } from '@insurance/domain/change-rules';
import type { ProblemCode } from '@insurance/domain/problems';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../services/api';
import { useIdempotencyHeader, useSubmit } from '../../services/forms';
import { useAppNavigation } from '../../services/navigation';
import type { PolicyDetail } from '../policy';
import { blankForm, schemaFor, type Typed } from './form';
import { requestKey } from './queries';

export function useChangeForm(policy: PolicyDetail, kind: ChangeKind) {
  const cache = useQueryClient();
  const navigation = useAppNavigation();
  const headerFor = useIdempotencyHeader();
  const [refusal, setRefusal] = useState<ProblemCode | null>(null);

  // The account's cache keeps a draft in memory alone, so a licence number never reaches the disk.
  const [draftKey] = useState(['change-draft', policy.id, kind]);
  const form = useForm({
    resolver: zodResolver(schemaFor(policy, kind)),
    defaultValues: cache.getQueryData<Typed>(draftKey) ?? blankForm(policy, kind),
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          cache.setQueryData(draftKey, { ...values });
          setRefusal(null);
        },
      }),
    [form, cache, draftKey],
  );

  const sending = useSubmit(form, async (asked) => {
    const code = refusalOf(asked, policy, asked.effectiveDate);
    setRefusal(code);
    if (code) return;

    const body = { ...asked, policyId: policy.id };
    const request = await unwrap(
      api.POST('/change-requests', { params: { header: headerFor(body) }, body }),
    );
    cache.removeQueries({ queryKey: draftKey });
    cache.setQueryData(requestKey(request.id), request);
    void cache.invalidateQueries({ queryKey: ['changes'], exact: true });
    navigation.replace('ChangeRequest', { requestId: request.id });
  });

  return { form, refusal, ...sending };
}
