export const en = {
  tiles: {
    signIn: 'Sign In',
    expressPay: 'Express Pay',
    roadside: 'Roadside',
    accidentHelp: 'Accident Help',
    reportClaim: 'Report Claim',
    repair: 'Repair Finder',
    glass: 'Glass Repair',
    rental: 'Rental Locator',
    agent: 'Agent Finder',
  },
  signInFor: 'Your cards, bills and policies',
  demo: '{{insurer}} is made up. Nothing here is real insurance or real money.',
  talk: 'Talk to a person',
  otherLanguage: 'Español',
};
