import { Truck } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'dispatch',
  title: 'Dispatch',
  icon: Truck,
  order: 20,
  Page: lazy(() => import('./DispatchPage')),
};
