import { isUpload } from '@insurance/domain/documents';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import type { Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import { audit } from '../audit';
import { deleteFileJob } from '../files';
import { filesOf, findDocument } from './documents';

/** Takes back an upload, such as one that went to the wrong policy. What was made here is a record. */
export function withdrawDocument({ db, jobs }: Context, caller: Caller, id: string) {
  return db.transaction(async (transaction) => {
    const { document, policy } = await findDocument(transaction, id);
    const { kind, title } = document;
    if (!isUpload(kind)) throw new Problem('document_kept');

    await transaction.delete(documents).where(eq(documents.id, id));
    for (const storageKey of filesOf(document)) {
      await jobs.enqueue(transaction, deleteFileJob, { storageKey });
    }
    await audit(transaction, caller, 'document.removed', id, {
      policyNumber: policy.number,
      title,
    });
  });
}
