import type { Language } from './language';

/** The industry's standard names for coverages and their limits, by their English in lower case. */
const spanish = new Map([
  ['bodily injury liability', 'Responsabilidad civil por lesiones corporales'],
  ['property damage liability', 'Responsabilidad civil por daños a la propiedad'],
  ['uninsured motorist', 'Conductor sin seguro'],
  ['underinsured motorist', 'Conductor con seguro insuficiente'],
  ['medical payments', 'Gastos médicos'],
  ['personal injury protection', 'Protección contra lesiones personales'],
  ['collision', 'Choque'],
  ['comprehensive', 'Cobertura integral'],
  ['rental reimbursement', 'Reembolso de auto de alquiler'],
  ['roadside assistance', 'Asistencia vial'],
  ['dwelling', 'Vivienda'],
  ['other structures', 'Otras estructuras'],
  ['personal property', 'Bienes personales'],
  ['personal liability', 'Responsabilidad civil personal'],
  ['loss of use', 'Pérdida de uso'],
  ['actual cash value', 'Valor real en efectivo'],
  ['replacement cost', 'Costo de reemplazo'],
  ['included', 'Incluida'],
]);

/** The book has one wording for each. Any that is the insurer's own is shown as it was imported. */
export function coverageWord(imported: string, language: Language): string {
  if (language === 'en') return imported;
  return spanish.get(imported.toLowerCase()) ?? imported;
}
