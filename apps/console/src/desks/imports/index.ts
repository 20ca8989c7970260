import { FileUp } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'imports',
  title: 'Imports',
  icon: FileUp,
  order: 70,
  only: 'admin',
  Page: lazy(() => import('./ImportsPage')),
};
