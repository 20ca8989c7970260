import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { languageOfCustomer, sendMail, sendPush } from '../notices';
import type { RequestRecord } from './requests';

const notices = {
  quoted: {
    title: { en: 'Your quote is ready', es: 'Su cotización está lista' },
    en: 'We have priced the change that you asked for. Nothing changes until you accept the quote:',
    es: 'Ya calculamos el precio del cambio que pidió. Nada cambia hasta que acepte la cotización:',
  },
  rejected: {
    title: { en: 'We could not make your policy change', es: 'No pudimos cambiar su póliza' },
    en: 'Your policy stays as it is. Sign in to see why:',
    es: 'Su póliza sigue igual. Inicie sesión para ver el motivo:',
  },
};

/** By push, and by email as well, since a browser gets no push. */
export async function notifyCustomer(
  context: Context,
  transaction: Transaction,
  { row, policy }: RequestRecord,
  answer: keyof typeof notices,
) {
  const { customerId } = policy;
  const { title, ...text } = notices[answer];
  const data = { type: `change_request.${answer}`, changeRequestId: row.id };
  await sendPush(context, transaction, { to: { customerId }, title, data });

  const to = policy.deliveryEmail ?? policy.holderEmail;
  if (!to) return;
  const link = `${context.publicUrl}/changes/${row.id}`;
  const letter = {
    en: { subject: title.en, text: `${text.en}\n\n${link}` },
    es: { subject: title.es, text: `${text.es}\n\n${link}` },
  };
  const language = await languageOfCustomer(transaction, customerId);
  await sendMail(context, transaction, { to, language, letter });
}
