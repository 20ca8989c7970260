import type { Language } from '@insurance/domain/language';
import type { NewServiceRequest } from '@insurance/domain/service-request';
import type { Transaction } from '../../db/engine';
import { serviceRequests } from '../../db/schema/service-requests';
import type { Customer } from '../../http/caller';
import { Problem } from '../../http/problem';
import { geocode, localityNear } from '../geocoding';
import { findPolicyByNumber } from '../policies';
import { publishRequest } from './requests';

type Requester = { customer: Customer } | { device: string | undefined; guestLanguage?: Language };

/** An address that cannot be placed is no reason to refuse help: a dispatcher reads it anyway. */
export async function areaOf({ lat, lng, locationText }: NewServiceRequest) {
  if (typeof lat === 'number' && typeof lng === 'number') {
    return (await localityNear({ lat, lng }))?.label;
  }
  const matches = await geocode(locationText ?? '');
  return typeof matches !== 'string' && matches.length === 1 ? matches[0].label : undefined;
}

export async function createRequest(
  transaction: Transaction,
  requester: Requester,
  asked: NewServiceRequest & { id: string; area: string | undefined },
) {
  const { policyNumber } = asked;
  const policy = policyNumber ? await findPolicyByNumber(transaction, policyNumber) : undefined;
  const customer = 'customer' in requester ? requester.customer : undefined;
  const ownPolicy = customer && policy?.customerId === customer.customerId ? policy : undefined;

  const reporterName = asked.reporterName ?? customer?.name;
  const reporterPhone = asked.reporterPhone ?? ownPolicy?.holderPhone;
  if (!reporterName) throw new Problem('required', { field: 'reporterName' });
  if (!reporterPhone) throw new Problem('required', { field: 'reporterPhone' });

  await transaction.insert(serviceRequests).values({
    ...asked,
    locationText: asked.locationText || null,
    landmark: asked.landmark || null,
    policyId: policy?.id,
    customerId: customer?.customerId,
    ...('device' in requester && requester),
    reporterName,
    reporterPhone,
  });
  await publishRequest(transaction, asked.id, 'sent');
}
