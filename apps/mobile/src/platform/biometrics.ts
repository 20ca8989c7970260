import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { readVault } from './token-vault';

/**
 * - `failed` counts as one of the three tries.
 * - `canceled` is no try at all.
 * - `unavailable` leaves only the password, for now.
 */
export type Refusal = 'failed' | 'canceled' | 'unavailable';

export interface Prompt {
  message: string;
  cancel: string;
  usePassword: string;
  /** How a browser lists the passkey. */
  email: string;
}

const REFUSALS: Record<LocalAuthentication.LocalAuthenticationError, Refusal> = {
  authentication_failed: 'failed',
  timeout: 'failed',
  unable_to_process: 'failed',
  unknown: 'failed',
  app_cancel: 'canceled',
  system_cancel: 'canceled',
  user_cancel: 'canceled',
  invalid_context: 'unavailable',
  lockout: 'unavailable',
  no_space: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
  user_fallback: 'unavailable',
};

export async function hasBiometrics(): Promise<boolean> {
  // All of Apple's biometrics are strong, and only this call still sees them during a lockout.
  if (Platform.OS === 'ios') return LocalAuthentication.isEnrolledAsync();
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

async function verify(prompt: Prompt): Promise<Refusal | null> {
  try {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt.message,
      cancelLabel: prompt.cancel,
      fallbackLabel: prompt.usePassword,
      // Whoever knows the phone's passcode is not thereby the policyholder.
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    // iOS also sends errors that the library's types leave out.
    return result.success ? null : (REFUSALS[result.error] ?? 'unavailable');
  } catch {
    return 'unavailable';
  }
}

/** Has the user pass once, so that nobody turns on what they cannot use. Null is success. */
export const enrollBiometrics = verify;

export async function unlockWithBiometrics(prompt: Prompt): Promise<{ token: string } | Refusal> {
  const refusal = await verify(prompt);
  if (refusal) return refusal;
  const token = await readVault();
  return token ? { token } : 'unavailable';
}
