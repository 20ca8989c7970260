import { Users } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'staff',
  title: 'Staff',
  icon: Users,
  order: 80,
  only: 'admin',
  Page: lazy(() => import('./StaffPage')),
};
