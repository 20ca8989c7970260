import { randomUUID } from 'node:crypto';
import { addressLine } from '@insurance/domain/change';
import { todayIn } from '@insurance/domain/local-day';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/engine';
import { documents } from '../../db/schema/documents';
import { policies } from '../../db/schema/policies';
import { API_PREFIX } from '../../http/api';
import { found, Problem } from '../../http/problem';
import { languageOfCustomer, sendMail } from '../notices';
import type { PolicyRow } from '../policies';
import { newDocumentLetter } from './notice';

type DocumentRow = typeof documents.$inferSelect;
type NewDocument = Omit<typeof documents.$inferInsert, 'policyId' | 'delivery' | 'issuedAt'> & {
  id: string;
  issuedAt?: string;
};

export const selectDocuments = (db: Database) =>
  db
    .select({ document: documents, policy: policies })
    .from(documents)
    .innerJoin(policies, eq(policies.id, documents.policyId));

export async function findDocument(db: Database, id: string) {
  const [record] = await selectDocuments(db).where(eq(documents.id, id));
  return found(record);
}

export function describeDocument({
  document,
  policy,
}: {
  document: DocumentRow;
  policy: PolicyRow;
}) {
  return {
    ...document,
    pdfUrl: `${API_PREFIX}/documents/${document.id}/pdf`,
    policyNumber: policy.number,
    holderName: policy.holderName,
    mailingAddress: addressLine(policy),
  };
}

/**
 * Stores a PDF and then runs the transaction that points to it, so that no document is ever without
 * its file. The file goes again if that was refused or a repeat. After any other failure it stays,
 * since the commit may have happened.
 */
export async function withStoredPdf<Result extends { isRepeat: boolean }>(
  { files }: Context,
  pdf: Uint8Array,
  commit: (storageKey: string) => Promise<Result>,
): Promise<Result> {
  const storageKey = `documents/${randomUUID()}.pdf`;
  await files.put(storageKey, pdf, 'application/pdf');
  try {
    const result = await commit(storageKey);
    if (result.isRepeat) await files.delete(storageKey);
    return result;
  } catch (error) {
    if (error instanceof Problem) await files.delete(storageKey);
    throw error;
  }
}

/** Adds a document to a policy. A paperless one gets a notice; for the others it waits to be mailed. */
export async function addDocument(
  context: Context,
  transaction: Transaction,
  policy: PolicyRow,
  document: NewDocument,
) {
  const to = policy.paperless ? policy.deliveryEmail : null;
  // A customer who has just made a letter has it in hand.
  const onPaper = document.kind === 'letter' ? 'none' : 'to_mail';
  await transaction.insert(documents).values({
    ...document,
    policyId: policy.id,
    issuedAt: document.issuedAt ?? todayIn(policy.state),
    delivery: to ? 'emailed' : onPaper,
  });
  if (!to) return;

  const language = await languageOfCustomer(transaction, policy.customerId);
  const letter = newDocumentLetter(policy.number, `${context.publicUrl}/documents/${document.id}`);
  await sendMail(context, transaction, { to, language, letter });
}
