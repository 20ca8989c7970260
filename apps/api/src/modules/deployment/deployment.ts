import { insurerSchema } from '@insurance/domain/insurer';
import { z } from 'zod';
import type { Context } from '../../context';

export const deploymentSchema = z
  .object({
    insurer: insurerSchema,
    demo: z.boolean(),
    minimumAppVersion: z.string().describe('An older app asks to be updated'),
    stripePublishableKey: z.string().nullable().describe('Null with the test gateway'),
    mapStyleUrl: z.string().nullable().describe('Null with the built-in style'),
  })
  .meta({ id: 'Deployment' });

export function describeDeployment({
  settings,
  insurer,
}: Context): z.infer<typeof deploymentSchema> {
  return {
    insurer,
    demo: settings.mode === 'demo',
    minimumAppVersion: settings.MINIMUM_APP_VERSION,
    stripePublishableKey: settings.STRIPE_PUBLISHABLE_KEY ?? null,
    mapStyleUrl: settings.MAP_STYLE_URL ?? null,
  };
}
