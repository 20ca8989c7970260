import type { en } from './en';

export const es: typeof en = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  ok: 'Entendido',
  choose: 'Elegir…',
  call: 'Llamar al {{phone}}',
  callUs: 'Llámenos al {{phone}}',
  cannotCall: 'Este dispositivo no puede hacer llamadas. Marque el número desde un teléfono.',
  demo: 'Demo:',
  showTyped: 'Mostrar lo que escribí',
  hideTyped: 'Ocultar lo que escribí',
  step: 'Paso {{current}} de {{total}}',
  stop: { done: 'Hecho', current: 'Ahora', ahead: 'Todavía no' },
  loading: 'Cargando',
  tryAgain: 'Reintentar',
  offline: 'No tiene conexión',
  offlineHelp: 'Se necesita conexión. Revise la señal o el wifi.',
  notLoaded: 'No se pudo cargar',
  notRefreshed: 'No se pudo actualizar',
  stale: 'Esto es lo último que se guardó en este dispositivo.',
};
