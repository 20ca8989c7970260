import { nameOfVehicle } from '@insurance/domain/change';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/session';
import { policiesQuery, policyQuery } from '../policy';

interface OwnVehicle {
  id: string;
  name: string;
  policyNumber: string;
}

export type OnFile = ReturnType<typeof useOnFile>;

/** What a signed-in customer need not type. If it cannot be loaded, they type it as a guest does. */
export function useOnFile() {
  const account = useAccount();
  const policies = useQuery({ ...policiesQuery, enabled: account !== null });
  const insured = policies.data?.filter(
    ({ type, status }) => type === 'auto' && status === 'active',
  );
  const details = useQueries({ queries: (insured ?? []).map(({ id }) => policyQuery(id)) });
  const loaded = details.flatMap(({ data }) => data ?? []);

  return {
    // After one failure the form is on screen, and a later try must not take it away.
    isLoading: [policies, ...details].some((query) => query.isLoading && !query.isFetched),
    name: account?.name ?? '',
    phone: loaded.find((policy) => policy.holderPhone)?.holderPhone ?? '',
    vehicles: loaded.flatMap(({ number, vehicles }) =>
      vehicles.map((vehicle): OwnVehicle => ({
        id: vehicle.id,
        name: nameOfVehicle(vehicle),
        policyNumber: number,
      })),
    ),
  };
}
