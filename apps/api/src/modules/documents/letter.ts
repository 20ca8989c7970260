import { formatDate } from '@insurance/domain/dates';
import type { letterFields } from '@insurance/domain/documents';
import { inEachLanguage } from '@insurance/domain/language';
import { todayIn } from '@insurance/domain/local-day';
import type { z } from 'zod';
import { renderPdf, type Labelled } from '../../adapters/pdf';
import type { Context } from '../../context';
import { Problem } from '../../http/problem';
import { describePolicyInFull, type PolicyRow } from '../policies';
import { policySummary } from './policy-summary';

const wording = {
  en: {
    title: 'Proof of insurance',
    date: 'Date',
    recipient: 'To',
    reference: 'Your reference',
    statement: (insurer: string) =>
      `${insurer} has issued the policy below, which is active on the date of this letter.`,
    limits: (phone: string) =>
      `This letter is for information only. It does not change or extend the policy, and does not make its reader a loss payee, mortgagee or additional insured. To confirm coverage or to be added, call ${phone}.`,
  },
  es: {
    title: 'Comprobante de seguro',
    date: 'Fecha',
    recipient: 'Para',
    reference: 'Su referencia',
    statement: (insurer: string) =>
      `${insurer} emitió la siguiente póliza, que está activa en la fecha de esta carta.`,
    limits: (phone: string) =>
      `Esta carta es solo informativa. No modifica ni amplía la póliza, ni convierte a su destinatario en beneficiario de pérdida, acreedor hipotecario o asegurado adicional. Para confirmar la cobertura o ser incluido, llame al ${phone}.`,
  },
};

/** Confirms a policy to a lender or dealer, who has no need of its drivers or its bill. */
export async function writeLetter(
  context: Context,
  policyRow: PolicyRow,
  { recipient, reference, vehicleId }: z.output<typeof letterFields>,
) {
  const { insurer } = context;
  const phone = insurer.phones.service;
  const today = todayIn(policyRow.state);
  const policy = await describePolicyInFull(context, policyRow);
  // A buyer needs the letter before the term starts, so one that is yet to come will do.
  const term = policy.terms.find(({ expires }) => expires > today);
  if (policy.status !== 'active' || !term) {
    throw new Problem('letter_needs_cover', { values: { phone } });
  }
  const vehicles = policy.vehicles.filter(({ id }) => !vehicleId || id === vehicleId.toLowerCase());
  if (vehicleId && vehicles.length === 0) throw new Problem('invalid', { field: 'vehicleId' });

  return inEachLanguage(async (language) => {
    const words = wording[language];
    const heading: Labelled[] = [
      [words.date, formatDate(today, language)],
      [words.recipient, recipient],
    ];
    if (reference) heading.push([words.reference, reference]);
    const blocks = [
      { rows: heading },
      { text: words.statement(insurer.legalName) },
      ...policySummary({ ...policy, vehicles }, term, language),
      { smallPrint: words.limits(phone) },
    ];
    const pdf = await renderPdf({ insurer, language, title: words.title, blocks });
    return { title: `${words.title}: ${recipient}`, pdf };
  });
}
