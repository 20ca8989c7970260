import { changeKindNames, subjectOf } from '@insurance/domain/change';
import { detailsOf, formatDelta, priceDetailsOf } from '@insurance/domain/change-details';
import { formatDate, formatInstant } from '@insurance/domain/dates';
import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';
import { renderPdf, type PdfBlock } from '../../adapters/pdf';
import type { ChangeRequest } from './schemas';

const wording = {
  en: {
    title: 'Change confirmation',
    number: 'Policy number',
    insured: 'Named insured',
    effective: 'Effective date',
    accepted: 'Accepted',
    delta: 'Change in premium',
    rest: 'All other terms of the policy stay as they are. Keep this confirmation with your policy.',
  },
  es: {
    title: 'Confirmación de cambio',
    number: 'Número de póliza',
    insured: 'Asegurado',
    effective: 'Fecha de inicio',
    accepted: 'Aceptado',
    delta: 'Cambio en la prima',
    rest: 'Las demás condiciones de la póliza no cambian. Guarde esta confirmación con su póliza.',
  },
};

export async function writeConfirmation(
  insurer: Insurer,
  request: ChangeRequest,
  quote: NonNullable<ChangeRequest['quote']>,
  language: Language,
) {
  const words = wording[language];
  const blocks: PdfBlock[] = [
    {
      rows: [
        [words.number, request.policyNumber],
        [words.insured, request.holderName],
        [
          words.accepted,
          `${formatInstant(new Date(), language, insurer.timeZone)} (${insurer.timeZone})`,
        ],
        [words.effective, formatDate(request.effectiveDate, language)],
      ],
    },
    { heading: changeKindNames[request.kind][language] },
    { rows: detailsOf(request, language) },
    { figure: [words.delta, formatDelta(quote.premiumDelta)] },
    { rows: priceDetailsOf(quote, language) },
    ...(quote.note ? [{ text: quote.note }] : []),
    { smallPrint: words.rest },
  ];
  return {
    title: `${words.title}: ${subjectOf(request)}`,
    pdf: await renderPdf({ insurer, language, title: words.title, blocks }),
  };
}
