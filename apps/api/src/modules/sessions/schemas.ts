import { optionalText } from '@insurance/domain/fields';
import { languages } from '@insurance/domain/language';
import { z } from 'zod';
import { users } from '../../db/schema/users';

const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(users.role.enumValues),
    language: z.enum(languages),
    biometricEnabled: z.boolean().describe('For this session'),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    sessionId: z.string(),
    user: userSchema,
  })
  .meta({ id: 'Session' });

export const deviceName = optionalText(100).optional().describe('For the list of devices');
