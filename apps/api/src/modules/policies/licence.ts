import { maskLicence } from '@insurance/domain/licence';
import { numberKey } from '@insurance/domain/policy';
import type { Cipher } from '../../adapters/cipher';

/** The columns in which a licence number is stored. Only the masked one can be read without the key. */
export function sealLicence(cipher: Cipher, licenceNumber: string) {
  return {
    licenceSealed: cipher.seal(licenceNumber),
    licenceDigest: cipher.digest(numberKey(licenceNumber)),
    licenceMasked: maskLicence(licenceNumber),
  };
}
