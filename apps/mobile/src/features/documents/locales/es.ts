import type { en } from './en';

export const es: typeof en = {
  none: 'Aún no hay documentos',
  noneHelp: 'Aquí aparecerán los nuevos documentos de esta póliza.',
  more: 'Mostrar más',
  inEnglish: 'Ver en inglés',
  inSpanish: 'Ver en español',
  letter: {
    link: 'Comprobante de seguro',
    intro:
      'Una carta que confirma su póliza y sus coberturas a un prestamista o concesionario. No incluye conductores ni datos de facturación.',
    recipient: 'Prestamista o concesionario',
    reference: 'Número de préstamo o de compra (opcional)',
    vehicle: 'Vehículo',
    allVehicles: 'Todos los vehículos',
    make: 'Crear carta',
  },
  paperless: {
    label: 'Sin papel',
    on: 'Le avisaremos por correo electrónico cuando haya un documento nuevo.',
    off: 'Le enviaremos los documentos nuevos por correo postal.',
    email: 'Correo de entrega',
    noEmail: 'Aún no hay',
    emailFirst: 'Primero, su correo',
    emailHelp:
      'La entrega sin papel necesita un correo electrónico. Ahí enviaremos avisos, nunca los documentos.',
    next: 'Continuar',
    save: 'Guardar',
    terms: 'Consentimiento para la entrega electrónica',
    goesTo: 'Los avisos irán a {{email}}.',
    otherEmail: 'Usar otro correo',
    agree: 'Acepto',
  },
};
