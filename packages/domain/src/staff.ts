import { z } from 'zod';
import { newPassword } from './credentials';
import { email, phone, text, typed } from './fields';

export const staffRoles = ['handler', 'admin'] as const;

export const INVITATION_DAYS = 3;

/** Authenticator apps show it as two groups of three. */
export const authenticatorCode = typed((typedCode) => {
  const digits = typedCode.replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}, 'authenticator_code_format');

export const memberFields = z.object({
  name: text(120),
  role: z.enum(staffRoles),
  phone: phone.nullish().describe("What customers call. Without it, the insurer's claims line."),
});

export const invitationFields = memberFields.extend({ email });
export type Invitation = z.infer<typeof invitationFields>;

export const enrollmentFields = z.object({ password: newPassword, code: authenticatorCode });
