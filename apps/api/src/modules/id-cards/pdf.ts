import { formatDate, type CalendarDate } from '@insurance/domain/dates';
import { cardLines, cardWord } from '@insurance/domain/id-card';
import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';
import { renderPdf, type Labelled } from '../../adapters/pdf';
import type { IdCard } from './schemas';

export function drawIdCard(insurer: Insurer, card: IdCard, language: Language): Promise<Buffer> {
  const field = (word: Parameters<typeof cardWord>[0], value: string): Labelled => [
    cardWord(word, language),
    value,
  ];
  const dated = (day: CalendarDate) =>
    cardLines((reader) => formatDate(day, reader), language).join(' / ');
  const lines: Labelled[][] = [
    [field('insured', `${card.insured.name}\n${card.insured.address}`)],
    [field('policyNumber', card.policyNumber), field('claims', card.insurer.claimsPhone)],
    [field('effective', dated(card.effective)), field('expires', dated(card.expires))],
    [field('vehicle', card.vehicle.name), ['VIN', card.vehicle.vin]],
  ];

  return renderPdf({
    insurer,
    language,
    title: card.vehicle.name,
    blocks: [
      {
        card: {
          title: `${card.stateName} ${cardWord('title', language)}`,
          subtitle: `${card.insurer.legalName}\nNAIC ${card.insurer.naic}`,
          lines,
          notice: cardLines((reader) => card.notice[reader], language).join('\n'),
        },
      },
    ],
  });
}
