import type { en } from './en';

export const es: typeof en = {
  unsent_one: 'Hay 1 elemento sin enviar. Si cierra la sesión, se borrará.',
  unsent_other: 'Hay {{count}} elementos sin enviar. Si cierra la sesión, se borrarán.',
};
