import type { Module } from '../../module';
import { expiryWarningJob } from './expiry-warning';
import { forgetMethodJob } from './methods';
import { savedMethodRoutes } from './routes';

export { consentOf, findAuthorisation, recordAuthorisation, type Consent } from './authorisations';
export {
  keepMethod,
  processorCustomer,
  readyMethod,
  refuseIfFull,
  retireMethod,
  type SavedMethod,
} from './methods';
export { instrumentFields } from './schemas';
export { advanceSetup, orUnavailable } from './setup';

export const savedMethodsModule: Module = {
  name: 'saved methods',
  routes: savedMethodRoutes,
  jobs: [forgetMethodJob, expiryWarningJob],
};
