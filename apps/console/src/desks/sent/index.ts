import { Send } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'sent',
  title: 'Sent',
  icon: Send,
  order: 100,
  only: 'demo',
  Page: lazy(() => import('./SentPage')),
};
