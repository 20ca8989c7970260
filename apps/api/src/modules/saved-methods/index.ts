import type { Module } from '../../module';
import { expiryWarningJob } from './expiry-warning';
import { forgetMethodJob } from './methods';
import { savedMethodRoutes } from './routes';
import { setupNewsJob } from './setup';

export { consentOf, findAuthorisation, recordAuthorisation, type Consent } from './authorisations';
export { mailOwner, removalLetter } from './letters';
export {
  keepMethod,
  methodsOf,
  processorCustomer,
  readyMethod,
  refuseIfFull,
  removeMethod,
  retireMethod,
  type SavedMethod,
} from './methods';
export { instrumentFields } from './schemas';
export { advanceSetup, orUnavailable, setupNewsJob } from './setup';

export const savedMethodsModule: Module = {
  name: 'saved methods',
  routes: savedMethodRoutes,
  jobs: [setupNewsJob, forgetMethodJob, expiryWarningJob],
};
