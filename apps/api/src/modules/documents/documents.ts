import { randomUUID } from 'node:crypto';
import { addressLine } from '@insurance/domain/change';
import type { Language, Translated } from '@insurance/domain/language';
import { todayIn } from '@insurance/domain/local-day';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/engine';
import { documents } from '../../db/schema/documents';
import { policies } from '../../db/schema/policies';
import { API_PREFIX } from '../../http/api';
import { found } from '../../http/problem';
import { keepFiles, withStoredFiles } from '../files';
import { languageOfCustomer, selectLanguage, sendMail } from '../notices';
import type { PolicyRow } from '../policies';
import { newDocumentLetter } from './notice';

type DocumentRow = typeof documents.$inferSelect;
type NewDocument = Omit<typeof documents.$inferInsert, 'policyId' | 'delivery' | 'issuedAt'> & {
  id: string;
  issuedAt?: string;
};

export const selectDocuments = (db: Database) =>
  db
    .select({
      document: documents,
      policy: policies,
      language: selectLanguage(policies.customerId),
    })
    .from(documents)
    .innerJoin(policies, eq(policies.id, documents.policyId));

type DocumentRecord = Awaited<ReturnType<typeof selectDocuments>>[number];

export async function findDocument(db: Database, id: string) {
  const [record] = await selectDocuments(db).where(eq(documents.id, id));
  return found(record);
}

/** With the title and the PDF that a reader of `language` gets. */
export function describeDocument(document: DocumentRow, language: Language) {
  const pdfUrl = `${API_PREFIX}/documents/${document.id}/pdf`;
  const en = { title: document.title, pdfUrl };
  if (!document.spanishTitle) return { ...document, ...en, copies: null };

  const spanishUrl = document.spanishStorageKey ? `${pdfUrl}?language=es` : pdfUrl;
  const copies = { en, es: { title: document.spanishTitle, pdfUrl: spanishUrl } };
  return { ...document, ...copies[language], copies };
}

export function describeForStaff({ document, policy, language }: DocumentRecord) {
  return {
    ...describeDocument(document, 'en'),
    language,
    policyNumber: policy.number,
    holderName: policy.holderName,
    mailingAddress: addressLine(policy),
  };
}

/** Stores a PDF, which stays only if `commit` passes its key to `addDocument`. */
export function withStoredPdf<Result>(
  context: Context,
  bytes: Uint8Array,
  commit: (storageKey: string) => Promise<Result>,
): Promise<Result> {
  const storageKey = `documents/${randomUUID()}.pdf`;
  const file = { storageKey, bytes, type: 'application/pdf' };
  return withStoredFiles(context, [file], () => commit(storageKey));
}

export function filesOf(document: Pick<NewDocument, 'storageKey' | 'spanishStorageKey'>) {
  const { storageKey, spanishStorageKey } = document;
  return spanishStorageKey ? [storageKey, spanishStorageKey] : [storageKey];
}

interface Copy {
  title: string;
  pdf: Uint8Array;
}
type StoredCopies = Pick<
  DocumentRow,
  'title' | 'storageKey' | 'spanishTitle' | 'spanishStorageKey'
>;

/** The same for a document that is written here, so that it follows a later change of language. */
export function withStoredCopies<Result>(
  context: Context,
  { en, es }: Translated<Copy>,
  commit: (stored: StoredCopies) => Promise<Result>,
): Promise<Result> {
  return withStoredPdf(context, en.pdf, (storageKey) =>
    withStoredPdf(context, es.pdf, (spanishStorageKey) =>
      commit({ title: en.title, storageKey, spanishTitle: es.title, spanishStorageKey }),
    ),
  );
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
  await keepFiles(transaction, filesOf(document));
  if (!to) return;

  const language = await languageOfCustomer(transaction, policy.customerId);
  const letter = newDocumentLetter(policy.number, `${context.publicUrl}/documents/${document.id}`);
  await sendMail(context, transaction, { to, language, letter });
}
