import type { Module } from '../../module';
import { billRoutes } from './bill-routes';
import { seedDemoPayments } from './demo';
import { processorRoutes } from './processor-routes';
import { receiptJob } from './receipt';
import { challengesJob, chargeNewsJob, resolverJob } from './resolver';
import { paymentRoutes } from './routes';

export { advancePayment } from './advance';
export { describeBill } from './bills';
export { tellHolder } from './notices';
export { obstacleTo, openPayment, paidWith } from './open';
export {
  loadPayment,
  pendingPaymentOn,
  describePayment,
  selectPayments,
  standingAmount,
  type PaymentOnPolicy,
} from './payments';
export { briefly, challengesJob, tryToAdvance } from './resolver';
export { billSchema, paymentFields } from './schemas';

export const paymentsModule: Module = {
  name: 'payments',
  async routes(api, context) {
    paymentRoutes(api, context);
    billRoutes(api, context);
    await processorRoutes(api, context);
  },
  jobs: [resolverJob, challengesJob, chargeNewsJob, receiptJob],
  seedDemo: seedDemoPayments,
};
