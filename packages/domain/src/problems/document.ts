import type { Catalogue } from './catalogue';

export const documentProblems = {
  not_a_pdf: {
    status: 415,
    en: 'That file is not a complete PDF. Save it as a PDF and try again.',
    es: 'Ese archivo no es un PDF completo. Guárdelo como PDF y vuelva a intentarlo.',
  },
  pdf_too_large: {
    status: 413,
    en: 'That file is larger than {{megabytes}} MB.',
    es: 'Ese archivo supera los {{megabytes}} MB.',
  },
  policy_number_unknown: {
    status: 422,
    en: 'No policy has that number.',
    es: 'Ninguna póliza tiene ese número.',
  },
  card_vehicle_unknown: {
    status: 422,
    en: 'An ID card needs the VIN of a vehicle on this policy.',
    es: 'Una tarjeta de seguro necesita el VIN de un vehículo de esta póliza.',
  },
  card_term_unknown: {
    status: 422,
    en: 'An ID card needs the first day of one of this policy’s terms.',
    es: 'Una tarjeta de seguro necesita el primer día de una vigencia de esta póliza.',
  },
  document_kept: {
    status: 409,
    en: 'Only an uploaded document can be removed.',
    es: 'Solo se puede quitar un documento subido.',
  },
  letter_needs_cover: {
    status: 409,
    en: 'We can only confirm a policy that is active. Call us at {{phone}}.',
    es: 'Solo podemos confirmar una póliza activa. Llámenos al {{phone}}.',
  },
  delivery_email_required: {
    status: 422,
    en: 'Paperless needs an email address to send notices to.',
    es: 'Para recibir documentos sin papel se necesita un correo electrónico.',
  },
  consent_required: {
    status: 422,
    en: 'Read and agree to the current terms of electronic delivery first.',
    es: 'Primero lea y acepte las condiciones vigentes de la entrega electrónica.',
  },
  rating_range: {
    status: 422,
    en: 'Choose a rating from 1 to 5.',
    es: 'Elija una calificación de 1 a 5.',
  },
} as const satisfies Catalogue;
