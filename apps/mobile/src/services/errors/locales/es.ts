import type { en } from './en';

export const es: typeof en = {
  unreachable: 'No tiene conexión. Revísela y vuelva a intentarlo.',
  timeout: 'Tardó demasiado. Vuelva a intentarlo.',
  otherTab:
    'La aplicación está abierta en otra pestaña. Use esa, o ciérrela y vuelva a intentarlo.',
  unknown: 'Algo salió mal. Vuelva a intentarlo.',
};
