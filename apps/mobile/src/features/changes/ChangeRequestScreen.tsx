import type { ScreenProps } from '../../services/navigation';
import { QueryView, Screen } from '../../ui';
import { AcceptedRequest, RejectedRequest } from './EndedRequest';
import { OpenRequest } from './OpenRequest';
import { useRequest } from './queries';

export function ChangeRequestScreen({ route }: ScreenProps<'ChangeRequest'>) {
  const query = useRequest(route.params.requestId);
  const request = query.data;
  const state = <QueryView query={query} />;

  if (!request) return <Screen>{state}</Screen>;
  if (request.status === 'accepted') return <AcceptedRequest request={request} />;
  if (request.status === 'rejected') return <RejectedRequest request={request} />;
  return <OpenRequest request={request} notice={state} onRefresh={query.refetch} />;
}
