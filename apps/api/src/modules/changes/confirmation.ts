import { changeKindNames, subjectOf } from '@insurance/domain/change';
import { detailsOf, formatDelta, priceDetailsOf } from '@insurance/domain/change-details';
import { formatDate, formatZonedInstant } from '@insurance/domain/dates';
import type { Language } from '@insurance/domain/language';
import { renderPdf, type PdfBlock } from '../../adapters/pdf';
import type { Context } from '../../context';
import { demoTextIn } from '../../demo-texts';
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
  { insurer, settings }: Context,
  request: ChangeRequest,
  quote: NonNullable<ChangeRequest['quote']>,
  language: Language,
) {
  const words = wording[language];
  const note = quote.note && demoTextIn(language, quote.note, settings);
  const blocks: PdfBlock[] = [
    {
      rows: [
        [words.number, request.policyNumber],
        [words.insured, request.holderName],
        [words.accepted, formatZonedInstant(new Date(), language, insurer.timeZone)],
        [words.effective, formatDate(request.effectiveDate, language)],
      ],
    },
    { heading: changeKindNames[request.kind][language] },
    { rows: detailsOf(request, language) },
    { figure: [words.delta, formatDelta(quote.premiumDelta)] },
    { rows: priceDetailsOf(quote, language) },
    ...(note ? [{ text: note }] : []),
    { smallPrint: words.rest },
  ];
  return {
    title: `${words.title}: ${subjectOf(request)}`,
    pdf: await renderPdf({ insurer, language, title: words.title, blocks }),
  };
}
