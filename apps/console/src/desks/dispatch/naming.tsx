import type { ServiceSubtype } from '@insurance/domain/service';
import { Ban, Check, Inbox, TriangleAlert, Truck } from 'lucide-react';
import type { Schemas } from '../../services';
import { Status } from '../../ui';

export type ServiceRequest = Schemas['StaffServiceRequest'];

/** Someone is waiting at the roadside, so this desk asks more often than the others. */
export const REFRESH_MS = 5_000;

export const serviceNames: Record<ServiceSubtype, string> = {
  tow: 'Tow',
  'jump-start': 'Jump-start',
  'flat-tyre': 'Flat tire',
  lockout: 'Lockout',
  fuel: 'Fuel',
  chip: 'Glass chip',
  crack: 'Glass crack',
};

const stages = {
  sent: { label: 'New', tone: 'warning', icon: Inbox },
  dispatched: { label: 'Dispatched', tone: 'info', icon: Truck },
  done: { label: 'Done', tone: 'success', icon: Check },
  cancelled: { label: 'Canceled', tone: 'muted', icon: Ban },
} as const;

export function RequestStatus({ status, outcome, everyoneSafe }: ServiceRequest) {
  const { label, ...look } = stages[outcome === 'cancelled' ? outcome : status];
  return (
    <>
      <Status {...look}>{label}</Status>
      {everyoneSafe === false && (
        <Status tone="danger" icon={TriangleAlert}>
          Someone is hurt or in danger
        </Status>
      )}
    </>
  );
}

export function PolicyMatch({ policy, policyNumber }: ServiceRequest) {
  if (!policyNumber) return <Status>No policy number</Status>;
  if (!policy) return <Status tone="warning">No match for {policyNumber}</Status>;
  return (
    <Status tone={policy.status === 'active' ? 'success' : 'danger'}>
      {policy.number}, {policy.status === 'cancelled' ? 'canceled' : policy.status}
    </Status>
  );
}
