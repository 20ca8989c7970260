export { ChangePasswordScreen } from './ChangePasswordScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { DevicesScreen } from './DevicesScreen';
export { EmailLanguage } from './EmailLanguage';
export { SettingsScreen } from './SettingsScreen';
