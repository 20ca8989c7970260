import type { Catalogue } from './catalogue';

export const claimProblems = {
  loss_in_future: {
    status: 422,
    en: 'The date and time cannot be in the future.',
    es: 'La fecha y la hora no pueden estar en el futuro.',
  },
  loss_too_old: {
    status: 422,
    en: 'That is more than 3 years ago. Check the date, or call us.',
    es: 'Eso fue hace más de 3 años. Revise la fecha o llámenos.',
  },
  policy_not_yours: {
    status: 404,
    en: 'That policy is not in your account.',
    es: 'Esa póliza no está en su cuenta.',
  },
  too_many_photos: { status: 422, en: 'Maximum 10 photos', es: 'Máximo 10 fotos' },
  photo_too_large: {
    status: 413,
    en: 'A photo can be up to 10 MB.',
    es: 'Una foto puede pesar hasta 10 MB.',
  },
  photo_unreadable: {
    status: 415,
    en: 'That file is not a photo that we can read. Use JPEG, PNG, WebP or HEIC.',
    es: 'Ese archivo no es una foto que podamos leer. Use JPEG, PNG, WebP o HEIC.',
  },
  photo_dimensions: {
    status: 422,
    en: 'A photo can have up to 65 megapixels, and 20,000 pixels on a side.',
    es: 'Una foto puede tener hasta 65 megapíxeles y 20,000 píxeles por lado.',
  },
  too_many_messages: {
    status: 422,
    en: 'This claim cannot take more messages. Please call us.',
    es: 'Este reclamo no admite más mensajes. Por favor, llámenos.',
  },
  too_many_notes: {
    status: 422,
    en: 'This claim cannot take more notes.',
    es: 'Este reclamo no admite más notas.',
  },
  claim_closed: { status: 409, en: 'This claim is closed.', es: 'Este reclamo está cerrado.' },
  claim_status_order: {
    status: 409,
    en: 'A claim moves forward one step at a time. This one is now {{status}}.',
    es: 'Un reclamo avanza paso a paso. Su estado actual es {{status}}.',
  },
  expected_date_past: {
    status: 422,
    en: 'Choose today or a later day.',
    es: 'Elija hoy o un día posterior.',
  },
  claim_in_account: {
    status: 409,
    en: 'This claim is already in a customer’s account.',
    es: 'Este reclamo ya está en la cuenta de un cliente.',
  },
  claim_not_joinable: {
    status: 409,
    en: 'Only a report made as the insured, and linked to a policy, can join the policyholder’s account.',
    es: 'Solo un reporte hecho como asegurado y vinculado a una póliza puede pasar a la cuenta del titular.',
  },
  policy_number_unknown: {
    status: 422,
    en: 'No policy has that number.',
    es: 'Ninguna póliza tiene ese número.',
  },
} as const satisfies Catalogue;
