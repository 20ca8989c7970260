export const policyTypes = ['auto', 'home', 'other'] as const;
export type PolicyType = (typeof policyTypes)[number];

export const policyStatuses = ['active', 'cancelled', 'lapsed'] as const;
export type PolicyStatus = (typeof policyStatuses)[number];

/** What two spellings of one policy number or VIN share: no case, spaces or dashes. */
export function numberKey(typed: string): string {
  return typed.toUpperCase().replace(/[\s\-‐-―]/g, '');
}

/** Account numbers also lose their leading zeros, as they do in spreadsheets and on keypads. */
export function accountKey(typed: string): string {
  return numberKey(typed).replace(/^0+(?=.)/, '');
}

/** The five digits of a ZIP or a ZIP+4. */
export function parseZip(typed: string): string | null {
  return /^(\d{5})(?:\d{4})?$/.exec(numberKey(typed))?.[1] ?? null;
}
