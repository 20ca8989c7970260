export { ActivateScreen } from './ActivateScreen';
export { BiometricsOffer } from './BiometricsOffer';
export { BiometricsToggle, useHasBiometrics } from './BiometricsToggle';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SessionKeeper } from './SessionKeeper';
export { SignInPanel, SignInScreen } from './SignInScreen';
export { SignOutButton } from './SignOutButton';
