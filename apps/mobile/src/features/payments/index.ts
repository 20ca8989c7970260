export { ExpressPayScreen } from './ExpressPayScreen';
export { PayBillScreen } from './PayBillScreen';
export { PaymentBadge } from './PaymentBadge';
export { ReceiptPdfScreen } from './ReceiptPdfScreen';
export { ReceiptScreen } from './ReceiptScreen';
export { UnfinishedPayment } from './UnfinishedPayment';
