/** Every screen with its parameters. They go in the URL, so they hold ids and never personal data. */
export type Routes = {
  Home: undefined;
  SignIn: undefined;
  Activate: undefined;
  ResetPassword: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;

  Dashboard: undefined;
  Policy: { policyId: string };
  IdCard: { policyId?: string; vehicleId?: string } | undefined;
  SavedCards: undefined;
  FullScreenCard: undefined;

  PayBill: { policyId?: string } | undefined;
  ExpressPay: undefined;
  Receipt: { paymentId: string };
  ReceiptPdf: { paymentId: string };
  PaymentMethods: undefined;
  AddPaymentMethod: undefined;
  Autopay: { policyId: string };
  BillingHistory: { policyId: string };

  AccidentHelp: undefined;
  ExchangeDetails: undefined;
  Guide: { name: string };
  ReportClaim: { reportId?: string } | undefined;
  Claims: undefined;
  Claim: { claimId: string };
  Feedback: undefined;

  PolicyChanges: { policyId?: string } | undefined;
  NewChange: { policyId: string; kind: string };
  ChangeRequest: { requestId: string };
  Documents: undefined;
  Document: { documentId: string };
  Letter: { policyId: string };

  Roadside: undefined;
  Glass: undefined;
  ServiceRequest: { requestId: string };
  Finder: { kind: 'repair' | 'rental' | 'agent' };

  NotFound: undefined;
};

export type RouteName = keyof Routes;

/**
 * - `public` never shows an account's data, so the lock leaves it alone.
 * - `either` serves guests too, and is locked once it has shown an account.
 * - `account` shows Sign In in its place until someone has.
 */
export type Access = 'public' | 'either' | 'account';

export const routes: Record<RouteName, { path: string; access: Access }> = {
  Home: { path: '', access: 'public' },
  SignIn: { path: 'sign-in', access: 'public' },
  Activate: { path: 'activate', access: 'public' },
  ResetPassword: { path: 'reset-password', access: 'public' },
  Settings: { path: 'settings', access: 'either' },
  ChangePassword: { path: 'settings/password', access: 'account' },
  Devices: { path: 'settings/devices', access: 'account' },
  DeleteAccount: { path: 'settings/delete-account', access: 'account' },

  Dashboard: { path: 'dashboard', access: 'account' },
  Policy: { path: 'policies/:policyId', access: 'account' },
  IdCard: { path: 'id-card', access: 'account' },
  SavedCards: { path: 'saved-cards', access: 'public' },
  FullScreenCard: { path: 'full-screen-card', access: 'public' },

  PayBill: { path: 'pay', access: 'account' },
  ExpressPay: { path: 'express-pay', access: 'public' },
  Receipt: { path: 'receipts/:paymentId', access: 'either' },
  ReceiptPdf: { path: 'receipts/:paymentId/pdf', access: 'either' },
  PaymentMethods: { path: 'payment-methods', access: 'account' },
  AddPaymentMethod: { path: 'payment-methods/new', access: 'account' },
  Autopay: { path: 'policies/:policyId/autopay', access: 'account' },
  BillingHistory: { path: 'policies/:policyId/billing', access: 'account' },

  AccidentHelp: { path: 'accident-help', access: 'public' },
  ExchangeDetails: { path: 'accident-help/details', access: 'public' },
  Guide: { path: 'accident-help/guides/:name', access: 'public' },
  ReportClaim: { path: 'report-claim', access: 'either' },
  Claims: { path: 'claims', access: 'either' },
  Claim: { path: 'claims/:claimId', access: 'either' },
  Feedback: { path: 'feedback', access: 'account' },

  PolicyChanges: { path: 'changes', access: 'account' },
  NewChange: { path: 'policies/:policyId/changes/:kind', access: 'account' },
  ChangeRequest: { path: 'changes/:requestId', access: 'account' },
  Documents: { path: 'documents', access: 'account' },
  Document: { path: 'documents/:documentId', access: 'account' },
  Letter: { path: 'policies/:policyId/letter', access: 'account' },

  Roadside: { path: 'roadside', access: 'either' },
  Glass: { path: 'glass', access: 'either' },
  ServiceRequest: { path: 'requests/:requestId', access: 'either' },
  Finder: { path: 'find/:kind', access: 'public' },

  NotFound: { path: '*', access: 'public' },
};

export const routeNames = Object.keys(routes) as RouteName[];
