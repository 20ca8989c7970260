export const en = {
  amountDue: 'Amount due',
  minimumDue: 'Minimum due',
  dueDate: 'Due date',
  pastDueSince: 'Past due since',
  amount: 'Amount',
  policy: 'Policy',
  method: 'Method',
  date: 'Date',
  partRefunded: 'Refunded in part',
  reversed: 'Reversed',
  reference: 'Reference',
  done: 'Done',
  signIn: 'Sign In',
  tryAgain: 'Try again',

  whichPolicy: 'Which policy are you paying?',
  anotherPolicy: 'Pay another policy',
  noPolicies: 'You have no policies to pay',
  autopay: 'Autopay',
  history: 'Billing History',
  nothingToPay: 'Nothing to pay',
  balance: {
    paid: 'This policy is paid up.',
    credit: 'This policy has a credit of {{amount}}, which goes toward what you owe next.',
    tooSmall:
      'The balance is {{amount}}. The smallest payment that we can take is $1.00, so it stays on the policy until more is due.',
  },
  notInForce: {
    lapsed: 'This policy has lapsed',
    cancelled: 'This policy is canceled',
    message: 'Paying does not restore your coverage. Call us to talk about restoring it.',
  },
  blocked: {
    title: 'A payment is in progress',
    message: 'A policy takes one payment at a time. You can pay again once this one has a result.',
  },
  seePayment: 'See the payment',

  shortcuts: 'Usual amounts',
  payInFull: 'In full',
  payMinimum: 'Minimum',
  belowMinimum:
    'This is less than the minimum due of {{minimum}}. You can pay it, but the rest of the minimum is still due.',
  payWith: 'Pay with',
  save: { card: 'Save this card for next time', bank: 'Save this account for next time' },
  email: 'Email for a receipt (optional)',
  needsConnection: 'Paying needs a connection.',
  review: 'Review payment',
  confirm: {
    title: 'Confirm payment',
    receiptTo: 'Receipt to',
    left: 'Left to pay',
    card: 'Pay {{amount}}',
    bank: 'Agree and pay {{amount}}',
  },
  notStored: 'Nothing was charged. This device is out of storage. Free some space, then try again.',
  arrivedLate:
    'Your earlier payment reached us after all, so this one was not made. Check the amount due before you pay again.',

  sending: 'Sending your payment…',
  checking: 'Checking on your last payment…',
  backToBill: 'Back to the bill',
  unanswered: {
    title: 'No answer yet',
    message:
      'Your payment may have gone through, so do not pay another way yet. Trying again only checks on it, and cannot charge you twice.',
  },
  notSent: {
    title: 'Your payment did not reach us',
    message: 'Nothing was charged.',
    send: 'Send it now',
    drop: 'Do not send it',
  },
  pending: {
    waiting: 'Waiting for your bank. There is no need to pay again.',
    title: 'Payment pending',
    message: 'Your bank is taking longer than usual. We keep following it, so do not pay again.',
    check: 'Check again',
    leave: 'Check later',
  },
  challenge: {
    title: 'Confirm with your bank',
    message: 'Nothing is charged until you do.',
    open: 'Confirm with my bank',
    cancel: 'Cancel this payment',
  },
  earlier: {
    title: 'Your last payment went through',
    receipt: 'See the receipt',
  },
  unfinished: {
    message: 'You have not seen the result of your {{amount}} payment.',
    signOut:
      'You have not seen the result of your last payment. Look in Billing History before you pay again.',
  },

  stages: {
    pending: 'Pending',
    authorised: 'Paid',
    refused: 'Declined',
    cancelled: 'Canceled',
    expired: 'Not completed',
    returned: 'Returned',
    refunded: 'Refunded',
  },
  results: {
    authorised: { title: 'Payment received', message: 'Thank you.' },
    refused: {
      title: 'Payment declined',
      message: 'Nothing was charged, and the amount due is unchanged.',
    },
    cancelled: { title: 'Payment canceled', message: 'Nothing was charged.' },
    expired: {
      title: 'Payment not completed',
      message: 'It was not confirmed in time. Nothing was charged.',
    },
    returned: { title: 'Payment returned', message: 'This amount is due again.' },
    refunded: {
      title: 'Payment refunded',
      message: 'We sent this amount back to you, and added it back to the balance.',
    },
  },
  bankTakesDays:
    'The debit can take a few business days to show at your bank. If the bank returns it, the amount is due again.',
  receipt: {
    pdf: 'PDF receipt',
    filename: 'Receipt.pdf',
    notHere: 'This receipt is not on this device',
    notHereHelp: 'Sign in to find it in Billing History.',
  },

  lookup: {
    title: 'Pay without signing in',
    number: 'Policy or account number',
    numberHint: 'It is on your bill or your ID card',
    zip: 'ZIP code',
    zipHint: 'Of the address on the policy',
    find: 'Find my bill',
    another: 'Look up another bill',
    holder: 'Policyholder: {{name}}',
    expired: 'For your security, find the bill again.',
    triesLeft_one: '{{count}} try left.',
    triesLeft_other: '{{count}} tries left.',
    demo: 'Try {{number}} with ZIP code {{zip}}.',
    fill: 'Fill it in',
    recent: 'From this device',
    forget: 'Clear list',
  },
};
