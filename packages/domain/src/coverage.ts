import type { Language } from './language';

/** The industry's standard names for coverages and their limits, by their English in lower case. */
const spanish = new Map([
  ['bodily injury liability', 'Responsabilidad civil por lesiones corporales'],
  ['property damage liability', 'Responsabilidad civil por daños a la propiedad'],
  ['bodily injury', 'Lesiones corporales'],
  ['property damage', 'Daños a la propiedad'],
  ['liability', 'Responsabilidad civil'],
  ['uninsured motorist', 'Conductor sin seguro'],
  ['underinsured motorist', 'Conductor con seguro insuficiente'],
  ['uninsured/underinsured motorist', 'Conductor sin seguro o con seguro insuficiente'],
  ['uninsured motorist bodily injury', 'Lesiones corporales por conductor sin seguro'],
  ['uninsured motorist property damage', 'Daños a la propiedad por conductor sin seguro'],
  ['medical payments', 'Gastos médicos'],
  ['personal injury protection', 'Protección contra lesiones personales'],
  ['collision', 'Choque'],
  ['comprehensive', 'Cobertura integral'],
  ['rental reimbursement', 'Reembolso de auto de alquiler'],
  ['roadside assistance', 'Asistencia vial'],
  ['other than collision', 'Daños que no son por choque'],
  ['towing and labor', 'Grúa y mano de obra'],
  ['full glass', 'Cobertura total de vidrios'],
  ['loan/lease payoff', 'Saldo del préstamo o arrendamiento'],
  ['new car replacement', 'Reemplazo por auto nuevo'],
  ['dwelling', 'Vivienda'],
  ['other structures', 'Otras estructuras'],
  ['personal property', 'Bienes personales'],
  ['personal liability', 'Responsabilidad civil personal'],
  ['loss of use', 'Pérdida de uso'],
  ['additional living expenses', 'Gastos adicionales de manutención'],
  ['medical payments to others', 'Gastos médicos de terceros'],
  ['water backup', 'Reflujo de agua'],
  ['wind and hail', 'Viento y granizo'],
  ['hurricane', 'Huracán'],
  ['earthquake', 'Terremoto'],
  ['flood', 'Inundación'],
  ['actual cash value', 'Valor real en efectivo'],
  ['replacement cost', 'Costo de reemplazo'],
  ['included', 'Incluida'],
  ['not included', 'No incluida'],
  ['not covered', 'Sin cobertura'],
  ['rejected', 'Rechazada'],
  ['unlimited', 'Sin límite'],
  ['agreed value', 'Valor acordado'],
  ['stated amount', 'Valor declarado'],
  ['actual loss sustained', 'Pérdida real sufrida'],
]);

/** What stands between the figures of a limit, as in `$40 a day, 30 days`. */
const terms = new Map([
  ...['a', 'per', 'each'].flatMap((each): [string, string][] => [
    [`${each} day`, 'por día'],
    [`${each} person`, 'por persona'],
    [`${each} accident`, 'por accidente'],
    [`${each} occurrence`, 'por incidente'],
    [`${each} claim`, 'por reclamo'],
  ]),
  ['day', 'día'],
  ['days', 'días'],
  ['months', 'meses'],
  ['miles', 'millas'],
  ['up to', 'hasta'],
  ['max', 'como máximo'],
  ['maximum', 'como máximo'],
]);

const PHRASE = /[a-z]+(?: [a-z]+)*/gi;

function limitInSpanish(limit: string) {
  const termFor = (phrase: string) => terms.get(phrase.toLowerCase());
  // Half a translation could change what is covered.
  const isKnown = (limit.match(PHRASE) ?? []).every(termFor);
  return isKnown ? limit.replace(PHRASE, (phrase) => termFor(phrase) ?? phrase) : limit;
}

/** The book has one wording for each. Any that is the insurer's own is shown as it was imported. */
export function coverageWord(imported: string, language: Language): string {
  if (language === 'en') return imported;
  const name = imported
    .toLowerCase()
    .replace(/ coverage$/, '')
    .replace(' & ', ' and ')
    .replace('motorists', 'motorist');
  return spanish.get(name) ?? limitInSpanish(imported);
}
