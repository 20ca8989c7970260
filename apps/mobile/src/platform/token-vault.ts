/** Where the refresh token rests while biometrics are on. `biometrics.ts` guards the way out. */
import * as SecureStore from 'expo-secure-store';

const NAME = 'refresh-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** A failure costs one password sign-in later, so it is no reason to fail the call at hand. */
export async function keepBehindBiometrics(token: string): Promise<void> {
  await SecureStore.setItemAsync(NAME, token, OPTIONS).catch(() => {});
}

/** After a restore or a new fingerprint, the store may throw as well as answer null. */
export async function readVault(): Promise<string | null> {
  return SecureStore.getItemAsync(NAME, OPTIONS).catch(() => null);
}

export async function emptyVault(): Promise<void> {
  await SecureStore.deleteItemAsync(NAME, OPTIONS).catch(() => {});
}
