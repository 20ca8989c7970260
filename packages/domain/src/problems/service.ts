import type { Catalogue } from './catalogue';

export const serviceProblems = {
  service_required: {
    status: 422,
    en: 'Choose the help that you need.',
    es: 'Elija la ayuda que necesita.',
  },
  damage_required: {
    status: 422,
    en: 'Choose chip or crack.',
    es: 'Elija entre astilladura y grieta.',
  },
  arrival_implausible: {
    status: 422,
    en: 'Enter an arrival time between now and 60 days from now.',
    es: 'Escriba una hora de llegada dentro de los próximos 60 días.',
  },
  service_not_dispatched: {
    status: 409,
    en: 'Dispatch this request before completing it.',
    es: 'Asigne un proveedor antes de completar esta solicitud.',
  },
  service_ended: {
    status: 409,
    en: 'This request has already ended.',
    es: 'Esta solicitud ya terminó.',
  },
} as const satisfies Catalogue;
