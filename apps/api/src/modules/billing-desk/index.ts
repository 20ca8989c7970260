import type { Module } from '../../module';
import { methodRoutes } from './method-routes';
import { billingDeskRoutes } from './routes';

export const billingDeskModule: Module = {
  name: 'billing desk',
  routes(api, context) {
    billingDeskRoutes(api, context);
    methodRoutes(api, context);
  },
};
