import { expect, test } from 'vitest';
import { startApi, travel } from '../../testing';

const api = await startApi();
const praise = { rating: 5, topic: 'app', comment: 'x'.repeat(1000) };

test('feedback is checked, kept once, and tallied by week for staff alone', async () => {
  const me = await api.customer();
  for (const wrong of [
    { rating: 0 },
    { rating: 6 },
    { rating: 2.5 },
    { comment: 'x'.repeat(1001) },
  ]) {
    expect((await me.post('/feedback', { ...praise, ...wrong })).status).toBe(422);
  }
  const { id } = (await me.post('/feedback', praise, { key: 'k' })).body;
  expect((await me.get('/staff/feedback')).status).toBe(403);

  travel({ days: 14 });
  const later = await api.signIn(me.user);
  expect((await later.post('/feedback', praise, { key: 'k' })).body.id).toBe(id);
  await later.post('/feedback', { rating: 2, topic: 'billing' });

  const read = async (path: string) => (await api.integration.get(`/staff/feedback${path}`)).body;
  expect((await read('?rating=5')).items).toMatchObject([{ id, customerName: 'Test Holder' }]);
  const weeks = await read('/ratings?weeks=5');
  expect(weeks.at(-1).counts).toEqual([0, 1, 0, 0, 0]);
  expect(weeks.map(({ counts }) => counts.join('')).filter(Number)).toEqual(['00001', '01000']);
  expect((await read('/ratings?weeks=1&topic=app'))[0].counts).toEqual([0, 0, 0, 0, 0]);
});
