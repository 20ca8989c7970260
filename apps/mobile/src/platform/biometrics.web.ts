/** WebAuthn's PRF extension gives a secret only to a verified user. That secret opens the vault. */
import type * as phone from './biometrics';
import { createVault, openVault, vaultCredential } from './token-vault.web';

const USER_VERIFIED = 0b100;
const FLAGS_OFFSET = 32;
const ES256 = -7;
const RS256 = -257;
const PRF = { prf: { eval: { first: new TextEncoder().encode('refresh token vault') } } };

// No server checks these signatures: the secret is the proof, so a challenge only has to be there.
const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

/** Browsers give one error for a cancel and a failed scan, so that pages cannot tell them apart. */
const refusalOf = (error: unknown): phone.Refusal =>
  error instanceof DOMException && error.name === 'NotAllowedError' ? 'failed' : 'unavailable';

function secretOf(credential: PublicKeyCredential, authenticatorData: ArrayBuffer) {
  const flags = new DataView(authenticatorData).getUint8(FLAGS_OFFSET);
  if (!(flags & USER_VERIFIED)) throw new DOMException('User not verified', 'NotAllowedError');
  return credential.getClientExtensionResults().prf?.results?.first;
}

async function askForSecret(id: BufferSource) {
  const credential = (await navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
      extensions: PRF,
    },
  })) as PublicKeyCredential;
  const response = credential.response as AuthenticatorAssertionResponse;
  return secretOf(credential, response.authenticatorData);
}

export const hasBiometrics: typeof phone.hasBiometrics = async () =>
  'PublicKeyCredential' in window &&
  PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();

export const enrollBiometrics: typeof phone.enrollBiometrics = async ({ email }) => {
  try {
    const credential = (await navigator.credentials.create({
      publicKey: {
        challenge: randomBytes(),
        rp: { name: location.hostname },
        // The same id each time, so that turning it on again replaces the old passkey.
        user: {
          id: await crypto.subtle.digest('SHA-256', new TextEncoder().encode(email)),
          name: email,
          displayName: email,
        },
        pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          residentKey: 'preferred',
          userVerification: 'required',
        },
        extensions: PRF,
      },
    })) as PublicKeyCredential;
    if (!credential.getClientExtensionResults().prf?.enabled) return 'unavailable';

    // Some authenticators give the secret only when they are asked a second time.
    const response = credential.response as AuthenticatorAttestationResponse;
    const secret =
      secretOf(credential, response.getAuthenticatorData()) ??
      (await askForSecret(credential.rawId));
    if (!secret) return 'unavailable';
    await createVault(credential.rawId, secret);
    return null;
  } catch (error) {
    return refusalOf(error);
  }
};

export const unlockWithBiometrics: typeof phone.unlockWithBiometrics = async () => {
  try {
    const id = vaultCredential();
    const secret = id && (await askForSecret(id));
    const token = secret && (await openVault(secret));
    return token ? { token } : 'unavailable';
  } catch (error) {
    return refusalOf(error);
  }
};
