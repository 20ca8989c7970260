import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { apiUrl, json, renderScreen, server } from '../../testing';
import { DocumentsScreen } from '.';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('paperless goes on after an email and consent, off in one tap, and never claims a failed save', async () => {
  let policy = {
    id: 'p1',
    number: 'A-1',
    type: 'auto',
    status: 'active',
    paperless: false,
    deliveryEmail: null,
  };
  let isOnline = true;
  const sent = [];
  server.use(
    http.get(apiUrl('/policies'), () => json([policy])),
    http.get(apiUrl('/policies/p1/documents'), () => json({ items: [], nextCursor: null })),
    http.patch(apiUrl('/policies/p1/preferences'), async ({ request }) => {
      if (!isOnline) return HttpResponse.error();
      sent.push(await request.json());
      policy = { ...policy, ...sent.at(-1) };
      return json(policy);
    }),
  );
  await renderScreen('Documents', DocumentsScreen, { signedIn: true });
  await screen.findByText('No documents yet');

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.changeText(await screen.findByLabelText('Delivery email'), 'me@');
  await press('Continue');
  await screen.findByText(/Enter an email address/);
  fireEvent.changeText(screen.getByLabelText('Delivery email'), ' Me@Example.com');
  await press('Continue');
  await screen.findByText(/You can withdraw at any time/);
  expect(sent).toEqual([]);
  await press('I agree');
  await screen.findByText('me@example.com');

  isOnline = false;
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText('You are offline');
  expect(screen.getByRole('switch')).toBeChecked();

  isOnline = true;
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(sent).toHaveLength(2));
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  expect(sent).toEqual([
    { paperless: true, deliveryEmail: 'me@example.com', consentVersion: '1' },
    { paperless: false },
  ]);
});
