import type { Catalogue } from './catalogue';

export const commonProblems = {
  bad_request: {
    status: 400,
    en: 'The request could not be read.',
    es: 'No se pudo leer la solicitud.',
  },
  unauthorized: { status: 401, en: 'Sign in to continue.', es: 'Inicie sesión para continuar.' },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    es: 'Su cuenta no tiene permiso para hacer esto.',
  },
  not_found: { status: 404, en: 'We could not find that.', es: 'No pudimos encontrarlo.' },
  too_large: {
    status: 413,
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  },
  unsupported_media_type: {
    status: 415,
    en: 'That kind of content is not accepted here.',
    es: 'Aquí no se acepta ese tipo de contenido.',
  },
  invalid_request: {
    status: 422,
    en: 'Some details need correcting.',
    es: 'Hay que corregir algunos datos.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Wait {{minutes}} min, then try again.',
    es: 'Demasiados intentos. Espere {{minutes}} min y vuelva a intentarlo.',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo falló de nuestro lado. Vuelva a intentarlo.',
  },
  unavailable: {
    status: 503,
    en: 'We are very busy right now. Try again in a moment.',
    es: 'Hay mucha demanda ahora. Vuelva a intentarlo en un momento.',
  },

  device_id_required: {
    status: 400,
    en: 'Send a random X-Device-Id header of 16 to 128 characters.',
    es: 'Envíe un encabezado X-Device-Id aleatorio de 16 a 128 caracteres.',
  },
  idempotency_key_required: {
    status: 400,
    en: 'Send an Idempotency-Key header of up to 255 characters.',
    es: 'Envíe un encabezado Idempotency-Key de hasta 255 caracteres.',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This Idempotency-Key was already used for a different request.',
    es: 'Esta Idempotency-Key ya se usó para otra solicitud.',
  },

  feed_cursor_ahead: {
    status: 409,
    en: 'This cursor is past the end of the feed. If the database was restored, read again from the start and skip the event ids that you know.',
    es: 'Este cursor está más allá del final. Si se restauró la base de datos, lea desde el principio y omita los eventos que ya conoce.',
  },

  required: { status: 422, en: 'This is required.', es: 'Este dato es obligatorio.' },
  invalid: { status: 422, en: 'This is not valid.', es: 'Este dato no es válido.' },
  too_long: { status: 422, en: 'This is too long.', es: 'Es demasiado largo.' },
  unstorable_text: {
    status: 422,
    en: 'This has a character that we cannot store.',
    es: 'Contiene un carácter que no podemos guardar.',
  },
  amount_format: {
    status: 422,
    en: 'Enter an amount in dollars and cents, like 86.40.',
    es: 'Escriba un monto en dólares y centavos, como 86.40.',
  },
  date_format: { status: 422, en: 'Enter a real date.', es: 'Escriba una fecha válida.' },
  instant_format: {
    status: 422,
    en: 'Enter a real date and time.',
    es: 'Escriba una fecha y hora válidas.',
  },
  email_format: {
    status: 422,
    en: 'Enter an email address, like name@example.com.',
    es: 'Escriba un correo electrónico, como nombre@example.com.',
  },
  phone_format: {
    status: 422,
    en: 'Enter a phone number that we can call.',
    es: 'Escriba un número de teléfono al que podamos llamar.',
  },
  state_unknown: {
    status: 422,
    en: 'Enter a US state or territory, like CT.',
    es: 'Escriba un estado o territorio de EE. UU., como CT.',
  },
  zip_format: {
    status: 422,
    en: 'Enter a 5-digit ZIP code.',
    es: 'Escriba un código postal de 5 dígitos.',
  },
} as const satisfies Catalogue;
