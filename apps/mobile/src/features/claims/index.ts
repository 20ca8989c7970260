export { GuestClaims, OpenClaims } from './ClaimsAtAGlance';
export { ClaimScreen } from './ClaimScreen';
export { ClaimsScreen } from './ClaimsScreen';
export { useLossName } from './naming';
export { OutboxKeeper } from './OutboxKeeper';
export { ReportFacts } from './ReportFacts';
