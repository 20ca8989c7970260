import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Problem } from '../../http/problem';
import { deploymentSchema, describeDeployment } from './deployment';

const healthy = { 200: z.object({ status: z.literal('ok') }) };

export function deploymentRoutes(api: Api, context: Context) {
  api.get(
    '/deployment',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The insurer, and how this server is set up',
        response: { 200: deploymentSchema },
      },
    },
    () => describeDeployment(context),
  );

  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Liveness: the process answers', response: healthy },
    },
    () => ({ status: 'ok' as const }),
  );

  api.get(
    '/health/ready',
    {
      config: { access: 'public' },
      schema: { summary: 'Readiness: the database answers', response: healthy },
    },
    async () => {
      await context.connection.executeSql('select 1').catch(() => {
        throw new Problem('unavailable');
      });
      return { status: 'ok' as const };
    },
  );
}
