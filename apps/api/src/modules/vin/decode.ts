import { checkDigitHolds, modelYearsOf } from '@insurance/domain/vin';
import { makerOf, type Maker, type ModelRule } from './makers';

/** A pattern spells out places 4 to 8, a bar, and places 10 on. `*` is any character. */
function fits(vin: string, pattern: string): boolean {
  const expression = pattern.replaceAll('*', '.').replace('|', '\\|');
  return new RegExp(`^${expression}`).test(`${vin.slice(3, 8)}|${vin.slice(9)}`);
}

const placesFixedBy = ([pattern]: ModelRule) =>
  pattern.replace(/\[.*?]|[^*|]/g, '#').split('#').length;

/** Where several rules fit, the one that says most about the VIN wins, and then the newest. */
function bestRule(rules: ModelRule[], vin: string, year: number) {
  return rules
    .filter(
      ([pattern, first, last]) => first <= year && year <= (last ?? year) && fits(vin, pattern),
    )
    .sort((a, b) => placesFixedBy(b) - placesFixedBy(a) || b[1] - a[1])[0];
}

/** One code can serve several makes, such as Nissan and Infiniti. The main one has most models. */
function mainMakeOf({ makes, models }: Maker) {
  const modelsOf = (make: string) => models.filter((rule) => rule[3] === make).length;
  return makes.toSorted((a, b) => modelsOf(b) - modelsOf(a))[0];
}

/** What NHTSA's data says of a well-formed VIN. With no model, the make is only the likeliest. */
export async function decodeVin(vin: string) {
  const unknown = {
    vin,
    checkDigitHolds: checkDigitHolds(vin),
    year: null,
    make: null,
    model: null,
  };
  const maker = await makerOf(vin);
  if (!maker) return unknown;

  const years = modelYearsOf(vin);
  for (const year of years) {
    const rule = bestRule(maker.models, vin, year);
    if (rule) return { ...unknown, year, make: rule[3], model: rule[4] };
  }
  return {
    ...unknown,
    // Only VINs that follow the North American rules are sure to carry a year.
    year: (unknown.checkDigitHolds && years[0]) || null,
    make: mainMakeOf(maker) ?? null,
  };
}
