import { ClipboardList } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'claims',
  title: 'Claims',
  icon: ClipboardList,
  order: 10,
  Page: lazy(() => import('./ClaimsDesk')),
};
