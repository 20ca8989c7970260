/** Starts from the database that this release left on a phone: a saved card and an unsent claim. */
import { fireEvent, screen } from '@testing-library/react-native';
import { http } from 'msw';
import { apiUrl, json, renderApp, server } from '../../testing';

test('a phone updated from 0.1.0 still shows its card, and sends its claim under the same key', async () => {
  const reported = new Promise((resolve) => {
    server.use(
      http.post(apiUrl('/claims'), async ({ request }) => {
        const report = await request.json();
        resolve({
          ...report,
          key: request.headers.get('Idempotency-Key'),
          device: request.headers.get('X-Device-Id'),
        });
        return json(
          {
            ...report,
            id: 'claim-1',
            number: 'CL-1',
            status: 'reported',
            token: 'guest_1',
            events: [],
            messages: [],
            photos: [],
          },
          201,
        );
      }),
      http.all(apiUrl('/*'), () => Response.error()),
    );
  });

  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Show saved ID card' }));
  expect(await screen.findByText(/Saved copy, last updated/)).toBeOnTheScreen();
  expect(screen.getByText(/1HGCV1F30KA000001/)).toBeOnTheScreen();

  expect(await reported).toMatchObject({
    description: 'Rear-ended at a red light',
    key: '87b8f034-5b0c-4243-8e3a-6ec96421fc3b',
    device: 'f295261d-0fdd-4dfb-9abe-e83a7e1fc97d',
  });
});
