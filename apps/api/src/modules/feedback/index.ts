import type { Module } from '../../module';
import { seedDemoFeedback } from './demo';
import { feedbackRoutes } from './routes';

export const feedbackModule: Module = {
  name: 'feedback',
  routes: feedbackRoutes,
  seedDemo: seedDemoFeedback,
};
