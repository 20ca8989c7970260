/** What people type to get into an account, for the app's forms and the API alike. */
import { z } from 'zod';
import { email, policyNumber, typed } from './fields';
import { fault } from './problems';

/** NIST SP 800-63B-4's length for a password that is the only factor. It allows no other rules. */
export const SHORTEST_PASSWORD = 15;
const LONGEST_PASSWORD = 1000;

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;

/** Never trimmed: a space is as good a character as any. */
const password = z
  .string(fault('required'))
  .min(1, fault('required'))
  .max(LONGEST_PASSWORD, fault('too_long'));

/** The API also checks it against a blocklist, which is too large for the app. */
export const newPassword = password.refine(
  (text) => [...text].length >= SHORTEST_PASSWORD,
  fault('password_short'),
);

const code = typed((text) => {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(digits) && digits.length === CODE_DIGITS ? digits : null;
}, 'code_format');

export const signInFields = z.object({ email, password });
export const activationFields = z.object({ policyNumber });
export const resetFields = z.object({ email });
export const codeFields = z.object({ code, password: newPassword });
export const passwordChangeFields = z.object({ currentPassword: password, password: newPassword });
export const deletionFields = z.object({ currentPassword: password });
