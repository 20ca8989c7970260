import type { Catalogue } from './catalogue';

export const accountProblems = {
  wrong_credentials: {
    status: 401,
    en: 'That email and password do not match.',
    es: 'El correo y la contraseña no coinciden.',
  },
} as const satisfies Catalogue;
