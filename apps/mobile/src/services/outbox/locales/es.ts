import type { en } from './en';

export const es: typeof en = {
  heldByLock: 'Aún no hemos recibido algo que usted escribió. Inicie sesión para enviarlo.',
  unsent_one: 'Hay 1 elemento sin enviar. Si cierra la sesión, se borrará.',
  unsent_other: 'Hay {{count}} elementos sin enviar. Si cierra la sesión, se borrarán.',
};
