export { AutopayScreen } from './AutopayScreen';
export { BillingHistoryScreen } from './BillingHistoryScreen';
