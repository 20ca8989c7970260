import { ageOn } from '@insurance/domain/age';
import { addressLine, nameOfVehicle, type VehicleFacts } from '@insurance/domain/change';
import { useQuery } from '@tanstack/react-query';
import { TriangleAlert } from 'lucide-react';
import { Group } from '@mantine/core';
import { api, unwrap, type Schemas } from '../../services';
import { Facts, Panel, showDate, showInstant, Status } from '../../ui';
import { Licence } from './Licence';
import type { ChangeRequest } from './Stage';

const Caution = ({ children }: { children: string }) => (
  <Status tone="warning" icon={TriangleAlert}>
    {children}
  </Status>
);

/** The customer may correct what a VIN filled in, so the underwriter sees what it says by itself. */
function VinCheck({ vin }: VehicleFacts) {
  const { data, isError } = useQuery({
    queryKey: ['vin', vin],
    queryFn: () => unwrap(api.GET('/vehicles/decode', { params: { query: { vin } } })),
    refetchInterval: false,
  });
  if (!data) return isError ? 'Could not be looked up' : '…';
  return (
    <Group gap="xs">
      {[data.year, data.make, data.model].filter(Boolean).join(' ') || 'Not in the data'}
      {!data.checkDigitHolds && <Caution>Check digit fails</Caution>}
    </Group>
  );
}

function factsOf(
  { id, kind, payload, effectiveDate }: ChangeRequest,
  policy: Schemas['PolicyDetail'],
) {
  if (kind === 'address') {
    const leavesState = payload.state !== policy.state;
    return {
      'New address': addressLine(payload),
      'New state': leavesState && <Caution>{`Moves out of ${policy.state}`}</Caution>,
      'ID cards':
        leavesState &&
        policy.type === 'auto' &&
        `Eligibility and any state form stay as they are. Supply ${payload.state}'s by the day of the move.`,
    };
  }
  if (kind === 'addDriver' || kind === 'removeDriver') {
    const source =
      kind === 'addDriver'
        ? { of: 'change-requests' as const, id }
        : { of: 'drivers' as const, id: payload.id };
    return {
      Driver: payload.name,
      'Date of birth': `${showDate(payload.dob)} (age ${ageOn(effectiveDate, payload.dob)})`,
      License: <Licence {...source} driver={payload} />,
    };
  }
  return {
    Vehicle: nameOfVehicle(payload),
    VIN: payload.vin,
    'NHTSA reads it as': kind !== 'removeVehicle' && <VinCheck {...payload} />,
    Replaces:
      kind === 'replaceVehicle' && `${nameOfVehicle(payload.replaces)}\n${payload.replaces.vin}`,
  };
}

export function RequestPanel({
  request,
  policy,
}: {
  request: ChangeRequest;
  policy: Schemas['PolicyDetail'];
}) {
  return (
    <Panel title="Request">
      <Facts
        facts={{
          ...factsOf(request, policy),
          Effective: showDate(request.effectiveDate),
          Received: showInstant(request.createdAt),
          Ended: request.endedAt && showInstant(request.endedAt),
          Reason: request.reason,
        }}
      />
    </Panel>
  );
}
