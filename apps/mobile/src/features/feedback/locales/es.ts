import type { en } from './en';

export const es: typeof en = {
  rating: '¿Qué le parece nuestro servicio?',
  ratingHint: '1 es malo y 5 es excelente',
  outOfFive: '{{rating}} de 5',
  topic: '¿De qué se trata?',
  topics: {
    app: 'Esta aplicación',
    billing: 'Facturación',
    claims: 'Un reclamo',
    policy: 'Mi póliza',
    roadside: 'Asistencia vial',
    other: 'Otro tema',
  },
  comment: 'Comentario (opcional)',
  counter: '{{used}} de {{most}} caracteres',
  send: 'Enviar opinión',
  thanks: 'Gracias',
  sent: 'Su opinión fue enviada.',
  pending: 'Pendiente',
  pendingHelp: 'Aún no tenemos su opinión. Está guardada y se enviará cuando haya conexión.',
  notSent: 'No se envió',
  edit: 'Editar',
  discard: 'Descartar',
  done: 'Listo',
};
