import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import CarFront from 'lucide-react-native/icons/car-front';
import Truck from 'lucide-react-native/icons/truck';
import { useAppNavigation } from '../../services/navigation';
import { useStored } from '../../services/storage';
import { Badge, List, Row } from '../../ui';
import { useRequestWords } from './naming';
import { accountRequestsQuery, followed, requestQuery, type ServiceRequest } from './queries';

const POLL_MS = 30_000;

const icons = { roadside: Truck, glass: CarFront };
const isOpen = (request: ServiceRequest) => request.status !== 'done';

interface OpenRequestsProps {
  /** Adds the account's requests to those that were made on this device as a guest. */
  signedIn?: boolean;
  kind?: ServiceRequest['kind'];
}

/** The roadside and glass requests that are under way. With none, it draws nothing. */
export function OpenRequests({ signedIn = false, kind }: OpenRequestsProps) {
  const words = useRequestWords();
  const { navigate } = useAppNavigation();
  const inFront = useIsFocused();

  const asGuest = useStored(followed)
    .map(({ request }) => request)
    .filter(isOpen);
  // Each answer is written to `followed`.
  useQueries({
    queries: asGuest.map(({ id }) => ({
      ...requestQuery(id),
      refetchInterval: inFront && POLL_MS,
    })),
  });
  const { data } = useQuery({
    ...accountRequestsQuery,
    enabled: signedIn,
    refetchInterval: ({ state }) => inFront && Boolean(state.data?.items.some(isOpen)) && POLL_MS,
  });

  const open = [...(data?.items.filter(isOpen) ?? []), ...asGuest];
  const shown = open.filter((request) => !kind || request.kind === kind);
  if (shown.length === 0) return null;
  return (
    <List>
      {shown.map((request) => (
        <Row
          key={request.id}
          icon={icons[request.kind]}
          title={`${words.service(request.subtype)} · ${request.reference}`}
          detail={words.arrival(request)}
          onPress={() => navigate('ServiceRequest', { requestId: request.id })}
        >
          <Badge
            tone={request.status === 'sent' ? 'info' : 'success'}
            label={words.status(request.status)}
          />
        </Row>
      ))}
    </List>
  );
}
