/**
 * A browser has no secure store, so the refresh token is encrypted. A key pair lets the app put a
 * token in at any time, while the private key opens only with a secret that the authenticator
 * gives after it has verified the user.
 */
const VAULT = 'vault/keys';
const TOKEN = 'vault/token';
const RSA = { name: 'RSA-OAEP', hash: 'SHA-256' };

interface Keys {
  credentialId: number[];
  publicKey: JsonWebKey;
  wrappedPrivateKey: number[];
  iv: number[];
}

const toList = (bytes: ArrayBuffer) => [...new Uint8Array(bytes)];
const read = <Value>(name: string): Value | null =>
  JSON.parse(localStorage.getItem(name) ?? 'null');

const wrappingKey = (secret: BufferSource) =>
  crypto.subtle.importKey('raw', secret, 'AES-GCM', false, ['wrapKey', 'unwrapKey']);

export async function createVault(credentialId: ArrayBuffer, secret: BufferSource): Promise<void> {
  const pair = await crypto.subtle.generateKey(
    { ...RSA, modulusLength: 2048, publicExponent: Uint8Array.of(1, 0, 1) },
    true,
    ['encrypt', 'decrypt'],
  );
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const wrapped = await crypto.subtle.wrapKey('pkcs8', pair.privateKey, await wrappingKey(secret), {
    name: 'AES-GCM',
    iv,
  });
  const keys: Keys = {
    credentialId: toList(credentialId),
    publicKey: await crypto.subtle.exportKey('jwk', pair.publicKey),
    wrappedPrivateKey: toList(wrapped),
    iv: [...iv],
  };
  localStorage.setItem(VAULT, JSON.stringify(keys));
}

/** The passkey whose secret opens the vault. */
export function vaultCredential(): BufferSource | null {
  const keys = read<Keys>(VAULT);
  return keys && Uint8Array.from(keys.credentialId);
}

export async function keepBehindBiometrics(token: string): Promise<void> {
  const keys = read<Keys>(VAULT);
  if (!keys) return;
  const publicKey = await crypto.subtle.importKey('jwk', keys.publicKey, RSA, false, ['encrypt']);
  const sealed = await crypto.subtle.encrypt(RSA, publicKey, new TextEncoder().encode(token));
  localStorage.setItem(TOKEN, JSON.stringify(toList(sealed)));
}

export async function openVault(secret: BufferSource): Promise<string | null> {
  const keys = read<Keys>(VAULT);
  const sealed = read<number[]>(TOKEN);
  if (!keys || !sealed) return null;
  const privateKey = await crypto.subtle.unwrapKey(
    'pkcs8',
    Uint8Array.from(keys.wrappedPrivateKey),
    await wrappingKey(secret),
    { name: 'AES-GCM', iv: Uint8Array.from(keys.iv) },
    RSA,
    false,
    ['decrypt'],
  );
  const token = await crypto.subtle.decrypt(RSA, privateKey, Uint8Array.from(sealed));
  return new TextDecoder().decode(token);
}

export async function emptyVault(): Promise<void> {
  localStorage.removeItem(TOKEN);
  localStorage.removeItem(VAULT);
}
