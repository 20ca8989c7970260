import { ClipboardList } from 'lucide-react';
import type { Desk } from '../../desk';
import { ClaimsDesk } from './ClaimsDesk';

/** The console opens on it, so it comes with the shell. */
export const desk: Desk = {
  path: 'claims',
  title: 'Claims',
  icon: ClipboardList,
  order: 10,
  Page: ClaimsDesk,
};
