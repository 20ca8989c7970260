import { unwrap } from '@insurance/api-client';
import NetInfo from '@react-native-community/netinfo';
import { http, HttpResponse } from 'msw';
import { apiUrl, json, problem, server } from '../../testing/api';
import { signInAs, testAccount } from '../../testing/session';
import { currentQueryClient } from '../cache';
import { describeError } from '../errors';
import { isOnline, watchOnline } from '../online';
import { lock, removeAccount, useSession } from '../session';
import { query } from '../storage';
import { api, apiAs, fetchAs } from '.';

const getPolicies = (client = api) => unwrap(client.GET('/policies'));
const failureOf = (call: Promise<unknown>) => call.then(() => 'no failure', describeError);
const renewed = { user: testAccount, accessToken: 'access-2', refreshToken: 'refresh-2' };

/** A handler's reply that the test lets go when it chooses. */
function heldReply() {
  const arrival = { resolve: () => {} };
  const reply = { resolve: (_: Response) => {} };
  const arrived = new Promise<void>((resolve) => (arrival.resolve = resolve));
  const replied = new Promise<Response>((resolve) => (reply.resolve = resolve));
  return { arrived, send: reply.resolve, handle: () => (arrival.resolve(), replied) };
}

function acceptOnly(token: string) {
  return http.get(apiUrl('/policies'), ({ request }) =>
    request.headers.get('Authorization') === `Bearer ${token}` ? json([]) : problem('unauthorized'),
  );
}

describe('session', () => {
  test('three calls that need a refresh together share one', async () => {
    const refresh = jest.fn(() => json(renewed));
    server.use(acceptOnly('access-2'), http.post(apiUrl('/auth/refresh'), refresh));
    await signInAs();

    expect(await Promise.all([getPolicies(), getPolicies(), getPolicies()])).toEqual([[], [], []]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('a refused refresh locks, and one that got no answer does not', async () => {
    server.use(acceptOnly('none'), http.post(apiUrl('/auth/refresh'), HttpResponse.error));
    await signInAs();
    expect(await failureOf(getPolicies())).toMatch('You are offline');
    expect(useSession.getState().status).toBe('open');

    server.use(http.post(apiUrl('/auth/refresh'), () => problem('unauthorized')));
    expect(await failureOf(getPolicies())).toBe('Sign in to continue.');
    expect(useSession.getState()).toEqual({
      status: 'locked',
      account: testAccount,
      reason: 'expired',
    });
  });

  test('a refresh that lands after sign-out restores nothing', async () => {
    const refresh = heldReply();
    server.use(acceptOnly('access-2'), http.post(apiUrl('/auth/refresh'), refresh.handle));
    await signInAs();
    const failure = failureOf(getPolicies());
    await refresh.arrived;
    await removeAccount('signed-out');
    refresh.send(json(renewed));

    expect(await failure).toBe('Sign in to continue.');
    expect(useSession.getState()).toEqual({ status: 'guest', account: null });
  });

  test('data that lands after sign-out is neither shown nor stored', async () => {
    const policies = heldReply();
    server.use(http.get(apiUrl('/policies'), policies.handle));
    await signInAs();
    const call = getPolicies();
    void currentQueryClient().prefetchQuery({
      queryKey: ['policies'],
      queryFn: () => call,
      meta: { persist: true },
    });
    await policies.arrived;
    await removeAccount('signed-out');
    policies.send(json([{ number: 'PA-1' }]));

    expect(await failureOf(call)).toBe('Sign in to continue.');
    expect(await query('SELECT * FROM cached_queries')).toEqual([]);
  });

  test('a call for one account is never sent as another, or as a guest', async () => {
    const received = jest.fn(() => json([]));
    server.use(http.get(apiUrl('/policies'), received));
    const asFirst = apiAs({ accountId: testAccount.id });
    await signInAs();
    lock();
    expect(await failureOf(getPolicies(asFirst))).toBe('Sign in to continue.');
    await signInAs({ ...testAccount, id: 'account-2' });
    expect(await failureOf(getPolicies(asFirst))).toBe('Sign in to continue.');

    expect(received).not.toHaveBeenCalled();
  });

  test('a guest token that is refused leaves the session alone', async () => {
    server.use(acceptOnly('none'));
    await signInAs();
    await failureOf(getPolicies(apiAs({ token: 'guest' })));
    expect(useSession.getState().status).toBe('open');
  });

  test('a call that no touch led to is marked as background', async () => {
    const marks: unknown[] = [];
    server.use(
      http.get(apiUrl('/policies'), ({ request }) => {
        marks.push(request.headers.get('X-Background'));
        return json([]);
      }),
    );
    jest.useFakeTimers({ advanceTimers: true });
    await signInAs();
    await getPolicies();
    jest.setSystemTime(Date.now() + 60_000);
    await getPolicies();
    expect(marks).toEqual([null, '1']);
  });
});

describe('network', () => {
  test.each([null, false])('with reachability %s, calls are still tried', async (isConnected) => {
    server.use(http.get(apiUrl('/policies'), () => json([])));
    const stop = watchOnline();
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);
    expect(isOnline()).toBe(isConnected === null);

    const policies = currentQueryClient().fetchQuery({
      queryKey: ['policies'],
      queryFn: () => getPolicies(),
    });
    expect(await policies).toEqual([]);
    expect(isOnline()).toBe(true);
    stop();
  });

  test('a Wi-Fi login page is no answer, and never a file', async () => {
    server.use(http.all('*', () => HttpResponse.html('<h1>Welcome to the hotel</h1>')));
    expect(await failureOf(getPolicies())).toMatch('You are offline');
    expect(await failureOf(fetchAs({ token: null }, '/api/v1/card.pdf'))).toMatch(
      'You are offline',
    );
    expect(isOnline()).toBe(false);
  });

  test('while one path is blocked, the answer to a call beside it starts no new round', async () => {
    const slow = heldReply();
    server.use(
      http.get(apiUrl('/policies'), slow.handle),
      http.get(apiUrl('/claims'), () => HttpResponse.html('Blocked', { status: 403 })),
    );
    const policies = getPolicies();
    await slow.arrived;
    await failureOf(api.GET('/claims'));
    slow.send(json([]));

    expect(await policies).toEqual([]);
    expect(isOnline()).toBe(false);
  });

  test('"Try again" shows at 15 s, without the globals that phones lack', async () => {
    const nodeOnly = [jest.spyOn(AbortSignal, 'timeout'), jest.spyOn(AbortSignal, 'any')];
    const silence = heldReply();
    server.use(http.get(apiUrl('/policies'), silence.handle));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const settled = jest.fn();
    const failure = failureOf(getPolicies()).finally(settled);
    await silence.arrived;

    await jest.advanceTimersByTimeAsync(14_999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await failure).toMatch('Try again');
    for (const global of nodeOnly) expect(global).not.toHaveBeenCalled();
  });
});
