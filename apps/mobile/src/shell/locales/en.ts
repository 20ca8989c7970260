export const en = {
  titles: {
    Home: 'Home',
    SignIn: 'Sign In',
    Activate: 'Activate Account',
    ResetPassword: 'Reset Password',
    Settings: 'Settings',
    ChangePassword: 'Change Password',
    Devices: 'Signed-in Devices',
    DeleteAccount: 'Delete Account',

    Dashboard: 'Dashboard',
    Policy: 'Policy',
    IdCard: 'ID Card',
    FullScreenCard: 'Proof of Insurance',
    SavedCards: 'Saved ID Cards',

    PayBill: 'Pay Bill',
    ExpressPay: 'Express Pay',
    Receipt: 'Receipt',
    PaymentMethods: 'Payment Methods',
    Autopay: 'Autopay',
    BillingHistory: 'Billing History',

    AccidentHelp: 'Accident Help',
    ReportClaim: 'Report Claim',
    Claims: 'Claims',
    Claim: 'Claim',
    Feedback: 'Feedback',

    PolicyChanges: 'Policy Changes',
    Documents: 'Documents & Preferences',

    Roadside: 'Roadside',
    Glass: 'Glass Repair',
    Finder: 'Finder',

    NotFound: 'Page Not Found',
  },
  tryAgain: 'Try again',
  goHome: 'Go to the home screen',
  notFound: 'There is nothing at this address.',
  offline: 'You are offline',
  notLoaded: 'This part of the app needs a connection the first time it opens.',
  crashed: 'This screen ran into a problem',
  crashedHelp: 'What you saved or sent is safe.',
  update: {
    title: 'Update the app',
    body: 'This version can no longer reach your account. Your saved ID cards still open.',
    action: 'Get the update',
  },
  idle: {
    title: 'Are you still there?',
    body: 'To protect your account, the app is about to lock. Your place and what you typed are kept.',
    stay: 'Stay signed in',
    lock: 'Lock now',
  },
};
