import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { http } from 'msw';
import { Text } from 'react-native';
import { apiUrl, noContent, renderScreen, server } from '../../testing';
import { PushKeeper } from '.';

const launchedByTapOn = (data: object) =>
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });

test('the push token is registered, and the tap that launched the app opens its claim', async () => {
  const registeredAs = [];
  server.use(
    http.put(apiUrl('/push-token'), ({ request }) => {
      registeredAs.push(request.headers.get('Authorization'));
      return noContent();
    }),
  );
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  launchedByTapOn({ claimId: 'claim-7', type: 'message' });
  const Opened = ({ route }) => <Text>Opened {route.params.claimId}</Text>;
  await renderScreen('Dashboard', PushKeeper, { signedIn: true, others: { Claim: Opened } });

  await screen.findByText('Opened claim-7');
  await waitFor(() => expect(registeredAs).toEqual(['Bearer access-account-1']));
});

test('a tap on a billing notification opens the billing history', async () => {
  launchedByTapOn({ type: 'billing', policyId: 'policy-1' });
  await renderScreen('Dashboard', PushKeeper, { signedIn: true });
  await screen.findByText('Screen: BillingHistory');
});
