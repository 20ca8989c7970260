/** Stand-ins for the native halves of libraries. The app's own phone code runs on top of them. */

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '1.0.0',
      scheme: 'insurance',
      extra: {
        apiOrigin: 'http://localhost:3000',
        insurer: jest.requireActual('../../../../config/demo-insurer.json'),
      },
    },
  },
}));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(() => null) }));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn((key) => items.get(key) ?? null),
    setItem: jest.fn((key, value) => void items.set(key, value)),
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

// Real SQLite, in memory. op-sqlite's Node build has no SQLCipher. `x.test.tsx` starts from
// the dump `x.sql`, if there is one beside it.
jest.mock('@op-engineering/op-sqlite', () => {
  const { open } = jest.requireActual('@op-engineering/op-sqlite');
  const { existsSync, readFileSync } = jest.requireActual('node:fs');
  return {
    open: jest.fn(({ name }) => {
      const database = open({ name, location: ':memory:' });
      const dump = expect.getState().testPath.replace(/test\.tsx?$/, 'sql');
      const statements = existsSync(dump) ? readFileSync(dump, 'utf8').trim().split(';\n') : [];
      for (const statement of statements) database.executeSync(statement);
      return database;
    }),
  };
});

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-device', () => ({ modelName: 'Test Phone' }));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  isEnrolledAsync: jest.fn(async () => false),
  getEnrolledLevelAsync: jest.fn(async () => 0),
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'not_enrolled' })),
}));

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

// A view that keeps its props, so that a test can read `source` and call `onLoadComplete`.
jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({ remove() {} }));
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
    requestPermissionsAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: listen(),
    addNotificationReceivedListener: listen(),
  };
});

jest.mock('@stripe/stripe-react-native', () => ({
  CardField: 'CardField',
  CollectBankAccountError: { Canceled: 'Canceled' },
  initStripe: jest.fn(async () => {}),
  createPaymentMethod: jest.fn(),
  collectBankAccountForSetup: jest.fn(),
  handleNextAction: jest.fn(),
  handleNextActionForSetup: jest.fn(),
  handleURLCallback: jest.fn(),
}));
