import { addressLine, nameOfVehicle } from '@insurance/domain/change';
import { coverageWord } from '@insurance/domain/coverage';
import { formatDate, type CalendarDate } from '@insurance/domain/dates';
import type { Language } from '@insurance/domain/language';
import { formatMoney, fromDecimal } from '@insurance/domain/money';
import type { Labelled, PdfBlock } from '../../adapters/pdf';
import type { describePolicyInFull } from '../policies';

type PolicyInFull = Awaited<ReturnType<typeof describePolicyInFull>>;
type Term = PolicyInFull['terms'][number];

const wording = {
  en: {
    number: 'Policy number',
    insured: 'Named insured',
    address: 'Address',
    starts: 'Term starts',
    ends: 'Term ends',
    coverages: 'Coverages',
    deductible: 'deductible',
    added: 'Covered from',
    removed: 'Coverage ends',
  },
  es: {
    number: 'Número de póliza',
    insured: 'Asegurado',
    address: 'Dirección',
    starts: 'Inicio de la vigencia',
    ends: 'Fin de la vigencia',
    coverages: 'Coberturas',
    deductible: 'deducible de',
    added: 'Cubierto desde',
    removed: 'Fin de la cobertura',
  },
};

/** Who and what a policy covers in a term, as blocks of a PDF. */
export function policySummary(policy: PolicyInFull, term: Term, language: Language): PdfBlock[] {
  const words = wording[language];
  const dated = (label: string, day: CalendarDate | null): Labelled[] =>
    day ? [[label, formatDate(day, language)]] : [];
  const coveragesOf = (vin: string | null) =>
    policy.coverages
      .filter((coverage) => coverage.vin === vin)
      .map(({ name, limit, deductible }): Labelled => {
        const excess = deductible && `${words.deductible} ${formatMoney(fromDecimal(deductible))}`;
        const most = limit && coverageWord(limit, language);
        return [coverageWord(name, language), [most, excess].filter(Boolean).join(', ')];
      });

  const facts: Labelled[] = [
    [words.number, policy.number],
    [words.insured, policy.holderName],
    [words.address, addressLine(policy)],
    ...dated(words.starts, term.effective),
    ...dated(words.ends, term.expires),
  ];
  const shared = coveragesOf(null);
  return [
    { rows: facts },
    ...(shared.length > 0 ? [{ heading: words.coverages }, { rows: shared }] : []),
    ...policy.vehicles.flatMap((vehicle): PdfBlock[] => [
      { heading: nameOfVehicle(vehicle) },
      {
        rows: [
          ['VIN', vehicle.vin],
          ...dated(words.added, vehicle.addedOn),
          ...dated(words.removed, vehicle.removedOn),
          ...coveragesOf(vehicle.vin),
        ],
      },
    ]),
  ];
}
