import type { Catalogue } from './catalogue';

export const accountProblems = {
  wrong_credentials: {
    status: 401,
    en: 'That email and password do not match.',
    es: 'El correo y la contraseña no coinciden.',
  },
  password_wrong: {
    status: 422,
    en: 'That is not your current password.',
    es: 'Esa no es su contraseña actual.',
  },
  password_short: {
    status: 422,
    en: 'Use at least 15 characters.',
    es: 'Use al menos 15 caracteres.',
  },
  password_guessable: {
    status: 422,
    en: 'That is too easy to guess. Avoid common passwords, repeats and your own name.',
    es: 'Es muy fácil de adivinar. Evite contraseñas comunes, repeticiones y su propio nombre.',
  },
  code_format: {
    status: 422,
    en: 'Enter the 8 digits from the email.',
    es: 'Escriba los 8 dígitos del correo.',
  },
  code_wrong: {
    status: 422,
    en: 'That code is wrong or no longer works. Check it, or ask for a new one.',
    es: 'Ese código es incorrecto o ya no sirve. Revíselo o pida otro.',
  },
} as const satisfies Catalogue;
