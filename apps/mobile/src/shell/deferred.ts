/** All that the first screen can do without. A browser loads it as one script of its own. */
import '../services/zod-settings';
import type { ComponentType } from 'react';
import { DashboardScreen } from '../features/dashboard';
import { IdCardScreen, SavedCardsSync } from '../features/id-card';
import { PolicyScreen } from '../features/policy';
import {
  ChangePasswordScreen,
  DeleteAccountScreen,
  DevicesScreen,
  EmailLanguage,
  SettingsScreen,
} from '../features/settings';
import {
  ActivateScreen,
  ResetPasswordScreen,
  SessionKeeper,
  SignInScreen,
} from '../features/sign-in';
import type { Screens } from './ScreenStack';

export { SignInPanel } from '../features/sign-in';

export const screens: Screens = {
  SignIn: SignInScreen,
  Activate: ActivateScreen,
  ResetPassword: ResetPasswordScreen,
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  DeleteAccount: DeleteAccountScreen,
  Dashboard: DashboardScreen,
  Policy: PolicyScreen,
  IdCard: IdCardScreen,
};

/** Components that draw nothing and work for as long as the app runs. */
export const background: ComponentType[] = [SessionKeeper, EmailLanguage, SavedCardsSync];
