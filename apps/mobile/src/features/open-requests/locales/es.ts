import type { en } from './en';

export const es: typeof en = {
  services: {
    tow: 'Grúa',
    'jump-start': 'Paso de corriente',
    'flat-tyre': 'Llanta desinflada',
    lockout: 'Apertura del auto',
    fuel: 'Combustible',
    chip: 'Vidrio astillado',
    crack: 'Vidrio agrietado',
  },
  statuses: {
    sent: 'Solicitud enviada',
    dispatched: 'Proveedor asignado',
    done: 'Servicio completado',
  },
  arrival: '{{provider}}, llegada prevista: {{time}}',
};
