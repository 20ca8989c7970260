import { Receipt } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'billing',
  title: 'Billing',
  icon: Receipt,
  order: 40,
  Page: lazy(() => import('./BillingPage')),
};
