import { cleanupAsync, configure } from '@testing-library/react-native';
import { emptyVault } from '../platform/token-vault';
import { dropQueryClient } from '../services/cache/clients';
import { reportOnline } from '../services/online';
import { noteTouch, removeAccount } from '../services/session';
import { query } from '../services/storage';
import { forgetValues } from '../services/storage/values';
import { server } from './api';

// Waiting ends as soon as the thing appears, so a long limit only helps a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());

beforeEach(noteTouch);

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  await removeAccount('deleted');
  dropQueryClient(null);
  await forgetValues('');
  await emptyVault();
  const tables = await query<{ name: string }>(`SELECT name FROM sqlite_master WHERE type='table'`);
  for (const { name } of tables) await query(`DELETE FROM ${name}`);
  server.resetHandlers();
  reportOnline(true);
});
