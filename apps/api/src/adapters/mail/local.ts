import type { Database } from '../../db/engine';
import { demoNotices } from '../../db/schema/notices';
import type { Mailer } from './mailer';

/** Sends nothing, and keeps each mail for the console to show. */
export function localMailer(db: Database): Mailer {
  return {
    async send({ id, to, subject, text, attachments = [] }) {
      const attachmentNames = attachments.map((attachment) => attachment.filename);
      await db
        .insert(demoNotices)
        .values({ id, channel: 'mail', recipient: to, title: subject, body: text, attachmentNames })
        .onConflictDoNothing();
    },
  };
}
