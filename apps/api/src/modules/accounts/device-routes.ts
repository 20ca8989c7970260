import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { sessions } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { found, Problem } from '../../http/problem';
import { idParams, noContent } from '../../http/wire';
import { endSessions, rememberSession, stopRemembering } from '../sessions';

const MOST_DEVICES_LISTED = 100;

const deviceSchema = z
  .object({
    id: z.string(),
    name: z.string().nullable(),
    lastActiveAt: z.date(),
    biometricEnabled: z.boolean(),
    current: z.boolean(),
  })
  .meta({ id: 'Device' });

/** Each sign-in is a session. One that named no device counts as a device of its own. */
const deviceKey = sql<string>`coalesce(${sessions.device}, ${sessions.id}::text)`;

export function deviceRoutes(api: Api, { db }: Context) {
  async function deviceOfSession(userId: string, id: string) {
    const isTheirs = and(eq(sessions.userId, userId), eq(sessions.id, id));
    const [session] = await db.select({ key: deviceKey }).from(sessions).where(isTheirs);
    return found(session).key;
  }

  api.get(
    '/me/devices',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'The devices that have not signed out, last used first',
        description: 'A device whose session has timed out is listed too: it still gets pushes.',
        response: { 200: z.array(deviceSchema) },
      },
    },
    async (request) => {
      const { userId, sessionId } = customerOf(request);
      const currentKey = await deviceOfSession(userId, sessionId);
      const { id, deviceName: name, lastActiveAt, rememberedUntil } = sessions;
      const latest = db
        .selectDistinctOn([deviceKey], {
          id,
          name,
          lastActiveAt,
          rememberedUntil,
          key: deviceKey.as('key'),
        })
        .from(sessions)
        .where(eq(sessions.userId, userId))
        .orderBy(deviceKey, desc(sessions.lastActiveAt))
        .as('latest');
      const devices = await db
        .select()
        .from(latest)
        .orderBy(desc(latest.lastActiveAt))
        .limit(MOST_DEVICES_LISTED);

      return devices.map((device) => ({
        ...device,
        biometricEnabled: Number(device.rememberedUntil) > Date.now(),
        current: device.key === currentKey,
      }));
    },
  );

  api.delete(
    '/me/devices/:id',
    {
      config: { access: ['customer'] },
      schema: { summary: 'Sign a device out', params: idParams, response: { 204: noContent } },
    },
    async (request, reply) => {
      const { userId } = customerOf(request);
      const key = await deviceOfSession(userId, request.params.id);
      await endSessions(db, and(eq(sessions.userId, userId), eq(deviceKey, key)));
      return reply.status(204).send();
    },
  );

  api.put(
    '/me/biometrics',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Say whether this device keeps its refresh token behind biometrics',
        description: "Turning it on takes the session's refresh token, which then lasts 90 days.",
        body: z.object({ enabled: z.boolean(), refreshToken: z.string().max(200).optional() }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { sessionId } = customerOf(request);
      const { enabled, refreshToken } = request.body;
      if (!enabled) await stopRemembering(db, sessionId);
      else if (refreshToken) await rememberSession(db, sessionId, refreshToken);
      else throw new Problem('required', { field: 'refreshToken' });
      return reply.status(204).send();
    },
  );
}
