export { ReportClaimScreen } from './ReportClaimScreen';
