import type { en } from './en';

export const es: typeof en = {
  channel: 'Novedades de reclamos y de la cuenta',
  offer: 'Reciba una notificación cuando haya novedades, sin abrir la aplicación.',
  allow: 'Permitir notificaciones',
  denied: 'Las notificaciones de esta aplicación están desactivadas en su dispositivo.',
  openSettings: 'Abrir la configuración del dispositivo',
};
