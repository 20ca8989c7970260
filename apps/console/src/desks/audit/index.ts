import { ScrollText } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'audit',
  title: 'Audit trail',
  icon: ScrollText,
  order: 90,
  only: 'admin',
  Page: lazy(() => import('./AuditPage')),
};
