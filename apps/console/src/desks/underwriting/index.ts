import { Scale } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'underwriting',
  title: 'Underwriting',
  icon: Scale,
  order: 30,
  Page: lazy(() => import('./UnderwritingPage')),
};
