import type { Module } from '../module';
import { accountsModule } from './accounts';
import { autopayModule } from './autopay';
import { billingDeskModule } from './billing-desk';
import { changesModule } from './changes';
import { auditModule } from './audit';
import { claimsModule } from './claims';
import { deploymentModule } from './deployment';
import { documentsModule } from './documents';
import { expressPayModule } from './express-pay';
import { feedModule } from './feed';
import { feedbackModule } from './feedback';
import { filesModule } from './files';
import { geocodingModule } from './geocoding';
import { idCardsModule } from './id-cards';
import { importsModule } from './imports';
import { mapModule } from './map';
import { noticesModule } from './notices';
import { paperlessModule } from './paperless';
import { paymentsModule } from './payments';
import { placesModule } from './places';
import { policiesModule } from './policies';
import { savedMethodsModule } from './saved-methods';
import { serviceRequestsModule } from './service-requests';
import { sessionsModule } from './sessions';
import { staffModule } from './staff';
import { vinModule } from './vin';

/** In the order in which the demo is seeded: the book of policies before what refers to it. */
export const modules: Module[] = [
  deploymentModule,
  sessionsModule,
  noticesModule,
  filesModule,
  policiesModule,
  importsModule,
  idCardsModule,
  feedModule,
  accountsModule,
  feedbackModule,
  geocodingModule,
  staffModule,
  auditModule,
  claimsModule,
  mapModule,
  placesModule,
  serviceRequestsModule,
  vinModule,
  documentsModule,
  paperlessModule,
  changesModule,
  savedMethodsModule,
  paymentsModule,
  expressPayModule,
  autopayModule,
  billingDeskModule,
];
