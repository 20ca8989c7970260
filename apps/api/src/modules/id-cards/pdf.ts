import { formatDate } from '@insurance/domain/dates';
import { cardWord } from '@insurance/domain/id-card';
import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';
import { renderPdf, type Labelled } from '../../adapters/pdf';
import type { IdCard } from './schemas';

export function drawIdCard(insurer: Insurer, card: IdCard, language: Language): Promise<Buffer> {
  const field = (word: Parameters<typeof cardWord>[0], value: string): Labelled => [
    cardWord(word, language),
    value,
  ];
  const lines: Labelled[][] = [
    [field('insured', `${card.insured.name}\n${card.insured.address}`)],
    [field('policyNumber', card.policyNumber), field('claims', card.insurer.claimsPhone)],
    [
      field('effective', formatDate(card.effective, 'en')),
      field('expires', formatDate(card.expires, 'en')),
    ],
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
          notice: [...new Set([card.notice.en, card.notice[language]])].join('\n'),
        },
      },
    ],
  });
}
