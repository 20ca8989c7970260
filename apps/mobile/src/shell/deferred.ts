/** All that the first screen can do without. A browser loads it as one script of its own. */
import '../services/zod-settings';
import type { ComponentType } from 'react';
import { AccidentHelpScreen, ExchangeDetailsScreen, GuideScreen } from '../features/accident-help';
import { AutopayScreen, BillingHistoryScreen } from '../features/billing';
import { ChangeRequestScreen, NewChangeScreen, PolicyChangesScreen } from '../features/changes';
import { ClaimScreen, ClaimsScreen, OutboxKeeper } from '../features/claims';
import { DashboardScreen } from '../features/dashboard';
import { DocumentScreen, DocumentsScreen, LetterScreen } from '../features/documents';
import { FeedbackScreen } from '../features/feedback';
import { FinderScreen } from '../features/finder';
import { IdCardScreen, SavedCardsSync } from '../features/id-card';
import { PushKeeper } from '../features/notifications';
import { AddMethodScreen, MethodsScreen } from '../features/payment-methods';
import {
  ExpressPayScreen,
  PayBillScreen,
  ReceiptPdfScreen,
  ReceiptScreen,
} from '../features/payments';
import { PolicyScreen } from '../features/policy';
import { ReportClaimScreen } from '../features/report-claim';
import { GlassScreen, RequestScreen, RoadsideScreen } from '../features/service-requests';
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

export { GuestClaims } from '../features/claims';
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
  PayBill: PayBillScreen,
  ExpressPay: ExpressPayScreen,
  Receipt: ReceiptScreen,
  ReceiptPdf: ReceiptPdfScreen,
  PaymentMethods: MethodsScreen,
  AddPaymentMethod: AddMethodScreen,
  Autopay: AutopayScreen,
  BillingHistory: BillingHistoryScreen,
  AccidentHelp: AccidentHelpScreen,
  ExchangeDetails: ExchangeDetailsScreen,
  Guide: GuideScreen,
  ReportClaim: ReportClaimScreen,
  Claims: ClaimsScreen,
  Claim: ClaimScreen,
  Feedback: FeedbackScreen,
  PolicyChanges: PolicyChangesScreen,
  NewChange: NewChangeScreen,
  ChangeRequest: ChangeRequestScreen,
  Documents: DocumentsScreen,
  Document: DocumentScreen,
  Letter: LetterScreen,
  Roadside: RoadsideScreen,
  Glass: GlassScreen,
  ServiceRequest: RequestScreen,
  Finder: FinderScreen,
};

/** Components that draw nothing and work for as long as the app runs. */
export const background: ComponentType[] = [
  SessionKeeper,
  EmailLanguage,
  SavedCardsSync,
  OutboxKeeper,
  PushKeeper,
];
