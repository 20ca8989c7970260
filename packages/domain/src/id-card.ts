import { addDays, type CalendarDate } from './dates';
import type { Language, Translated } from './language';

/** From `effective` to `expires`, both days included. */
export interface Period {
  effective: CalendarDate;
  expires: CalendarDate;
}

/** In the order in which cards are shown. */
const STANDINGS = ['inForce', 'upcoming', 'expired'] as const;
type Standing = (typeof STANDINGS)[number];

export function standingOf({ effective, expires }: Period, today: CalendarDate): Standing {
  if (today > expires) return 'expired';
  return today < effective ? 'upcoming' : 'inForce';
}

/** Cards in force first. On a renewal's first day both are, and the new one leads. */
export function inShowingOrder<Card extends Period>(cards: readonly Card[], today: CalendarDate) {
  const rank = (card: Card) => STANDINGS.indexOf(standingOf(card, today));
  const lastDayOf = (card: Card) => Number(card.expires === today);
  return [...cards].sort(
    (one, other) => rank(one) - rank(other) || lastDayOf(one) - lastDayOf(other),
  );
}

/** For how long a card that has been renewed is still shown. */
const RENEWED_CARD_DAYS = 30;

/** Every term but those that were renewed long ago. */
export function termsWithCards<Term extends Period>(terms: readonly Term[], today: CalendarDate) {
  const longAgo = addDays(today, -RENEWED_CARD_DAYS);
  const wasRenewedLongAgo = (term: Term) =>
    terms.some(({ effective }) => term.effective < effective && effective <= longAgo);
  return terms.filter((term) => !wasRenewedLongAgo(term));
}

interface Stay {
  addedOn: CalendarDate | null;
  /** The first day off the policy. */
  removedOn: CalendarDate | null;
}

/** The days of a term that a vehicle's card proves. Null where there are none, or it has left. */
export function cardPeriod(term: Period, { addedOn, removedOn }: Stay, today: CalendarDate) {
  if (removedOn && removedOn <= today) return null;
  // A term ends as its last day begins, so a vehicle added on that day belongs to the next.
  if (addedOn && addedOn >= term.expires) return null;

  const effective = addedOn && addedOn > term.effective ? addedOn : term.effective;
  const expires = removedOn && removedOn <= term.expires ? addDays(removedOn, -1) : term.expires;
  return effective <= expires ? { effective, expires } : null;
}

const CARD_WORDS = {
  title: { en: 'Insurance Identification Card', es: 'Tarjeta de identificación del seguro' },
  insured: { en: 'Insured', es: 'Asegurado' },
  policyNumber: { en: 'Policy number', es: 'Número de póliza' },
  effective: { en: 'Effective', es: 'Desde' },
  expires: { en: 'Expires', es: 'Vence' },
  vehicle: { en: 'Vehicle', es: 'Vehículo' },
  claims: { en: 'To report a claim', es: 'Para reclamos' },
} satisfies Record<string, Translated>;

/** A card is handed to an officer, so it is always in English, with the holder's language after. */
export function cardWord(word: keyof typeof CARD_WORDS, language: Language): string {
  const translated = CARD_WORDS[word];
  return language === 'en' ? translated.en : `${translated.en} / ${translated[language]}`;
}

/** Each wording once: the officer's, and then the holder's. */
export const cardLines = (wordingIn: (language: Language) => string, language: Language) => [
  ...new Set([wordingIn('en'), wordingIn(language)]),
];

const FILE_NAMES: Translated = { en: 'ID card', es: 'Tarjeta de seguro' };

export const cardFilename = (vehicleName: string, language: Language) =>
  `${FILE_NAMES[language]} ${vehicleName}.pdf`;
