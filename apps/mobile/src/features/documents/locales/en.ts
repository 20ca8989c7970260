export const en = {
  none: 'No documents yet',
  noneHelp: 'New documents for this policy will show here.',
  more: 'Show more',
  inEnglish: 'See it in English',
  inSpanish: 'See it in Spanish',
  letter: {
    link: 'Proof-of-insurance letter',
    intro:
      'A letter that confirms your policy and its coverages to a lender or dealer. It leaves out drivers and billing.',
    recipient: 'Lender or dealer',
    reference: 'Loan or deal number (optional)',
    vehicle: 'Vehicle',
    allVehicles: 'All vehicles',
    make: 'Make letter',
  },
  paperless: {
    label: 'Paperless',
    on: 'We email you when there is a new document.',
    off: 'We send new documents by mail.',
    email: 'Delivery email',
    noEmail: 'None yet',
    emailFirst: 'First, your email',
    emailHelp:
      'Paperless needs an email address. We send notices there, never the documents themselves.',
    next: 'Continue',
    save: 'Save',
    terms: 'Consent to electronic delivery',
    goesTo: 'Notices will go to {{email}}.',
    otherEmail: 'Use another email',
    agree: 'I agree',
  },
};
