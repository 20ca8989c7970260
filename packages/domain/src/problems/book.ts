import type { Catalogue } from './catalogue';

export const bookProblems = {
  import_refused: {
    status: 422,
    en: 'The file has errors, so none of it was imported.',
    es: 'El archivo tiene errores, así que no se importó nada.',
  },
  import_refused_early: {
    status: 422,
    en: 'The file has errors, so none of it was imported. These are the first {{count}} found.',
    es: 'El archivo tiene errores, así que no se importó nada. Estos son los primeros {{count}}.',
  },
  import_too_large: {
    status: 413,
    en: 'A file may have up to {{limit}}. Split it, and import each part.',
    es: 'Un archivo puede tener hasta {{limit}}. Divídalo y cargue cada parte.',
  },
} as const satisfies Catalogue;
