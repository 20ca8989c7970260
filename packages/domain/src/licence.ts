import { numberKey } from './policy';

/** Shows at most the last four characters, and never more than half. */
export function maskLicence(licenceNumber: string): string {
  const key = numberKey(licenceNumber);
  const shown = Math.min(4, Math.floor(key.length / 2));
  return `••••${key.slice(key.length - shown)}`;
}
