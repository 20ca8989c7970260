import { FileText } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'documents',
  title: 'Documents',
  icon: FileText,
  order: 50,
  Page: lazy(() => import('./DocumentsPage')),
};
