import { MessageSquare } from 'lucide-react';
import { lazy } from 'react';
import type { Desk } from '../../desk';

export const desk: Desk = {
  path: 'feedback',
  title: 'Feedback',
  icon: MessageSquare,
  order: 60,
  Page: lazy(() => import('./FeedbackPage')),
};
