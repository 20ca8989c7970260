import { INVITATION_DAYS, invitationFields } from '@insurance/domain/staff';
import { closeContext, openContext } from '../context';
import { Problem } from '../http/problem';
import { createLog } from '../log';
import { inviteAdmin } from '../modules/staff';
import { readSettings } from '../settings';
import { StartupError } from '../startup-error';

const adminFields = invitationFields.pick({ email: true, name: true }).partial({ name: true });

/** Prints a link instead of taking a password, which would stay in the shell's history. */
export async function createAdmin(email: string, { name }: { name?: string }) {
  const admin = adminFields.safeParse({ email, name }).data;
  if (!admin) throw new StartupError('Give an email address, and a name of 1 to 120 characters.');

  const settings = readSettings(process.env);
  const context = await openContext(settings, createLog(settings));
  try {
    const link = await inviteAdmin(context, admin.email, admin.name);
    console.log(
      `Open this link within ${INVITATION_DAYS} days, with the server running, to set a password and an authenticator for ${admin.email}:\n\n${link}`,
    );
  } catch (error) {
    throw error instanceof Problem ? new StartupError(error.message) : error;
  } finally {
    await closeContext(context);
  }
}
