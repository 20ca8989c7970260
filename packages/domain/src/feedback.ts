import { z } from 'zod';
import { optionalText, text } from './fields';
import { fault } from './problems';

export const LONGEST_COMMENT = 1000;

export const ratings = [1, 2, 3, 4, 5] as const;

/** The topics that the app offers. The API takes any other too. */
export const feedbackTopics = ['app', 'billing', 'claims', 'policy', 'roadside', 'other'] as const;
export type FeedbackTopic = (typeof feedbackTopics)[number];

export const feedbackFields = z.object({
  rating: z.int(fault('rating_range')).min(1, fault('rating_range')).max(5, fault('rating_range')),
  topic: text(100),
  comment: optionalText(LONGEST_COMMENT).default(''),
});
