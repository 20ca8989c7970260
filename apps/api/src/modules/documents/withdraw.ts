import { isUpload } from '@insurance/domain/documents';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import type { Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import type { Job } from '../../module';
import { audit } from '../audit';
import { findDocument } from './documents';

export const deleteFileJob: Job<{ storageKey: string }> = {
  name: 'delete-document-file',
  run: ({ files }, { storageKey }) => files.delete(storageKey),
};

/** Takes back an upload, such as one that went to the wrong policy. What was made here is a record. */
export function withdrawDocument({ db, jobs }: Context, caller: Caller, id: string) {
  return db.transaction(async (transaction) => {
    const { document, policy } = await findDocument(transaction, id);
    const { kind, title } = document;
    if (!isUpload(kind)) throw new Problem('document_kept');

    await transaction.delete(documents).where(eq(documents.id, id));
    for (const storageKey of [document.storageKey, document.spanishStorageKey]) {
      if (storageKey) await jobs.enqueue(transaction, deleteFileJob, { storageKey });
    }
    await audit(transaction, caller, 'document.removed', id, {
      policyNumber: policy.number,
      title,
    });
  });
}
