import type { Catalogue } from './catalogue';

export const paymentProblems = {
  amount_too_small: {
    status: 422,
    en: 'Enter at least $1.00.',
    es: 'Escriba un monto de $1.00 o más.',
  },
  amount_over_due: {
    status: 422,
    en: 'You cannot pay more than the amount due.',
    es: 'No puede pagar más que el saldo pendiente.',
  },
  nothing_due: {
    status: 422,
    en: 'There is nothing to pay on this policy right now.',
    es: 'Por ahora no hay nada que pagar en esta póliza.',
  },
  payment_pending: {
    status: 409,
    en: 'A payment on this policy is still being processed. Wait for its result before paying again.',
    es: 'Todavía se está procesando un pago de esta póliza. Espere el resultado antes de volver a pagar.',
  },
  payment_duplicate: {
    status: 409,
    en: 'This same payment was made a moment ago. To pay it again, wait one minute.',
    es: 'Este mismo pago se hizo hace un momento. Para repetirlo, espere un minuto.',
  },
  payment_token_format: {
    status: 422,
    en: 'Send the payment processor’s token or a saved method, never a card or account number.',
    es: 'Envíe el token del procesador de pagos o un método guardado, nunca un número de tarjeta o de cuenta.',
  },
  too_many_declines: {
    status: 429,
    en: 'Too many payments did not go through. Try again in {{minutes}} min, or call us to pay.',
    es: 'Demasiados pagos no se completaron. Vuelva a intentarlo en {{minutes}} min o llámenos para pagar.',
  },
  processor_unavailable: {
    status: 503,
    en: 'We cannot reach our payment service. Try again in a moment.',
    es: 'No podemos comunicarnos con nuestro servicio de pagos. Vuelva a intentarlo en un momento.',
  },
  authorisation_outdated: {
    status: 422,
    en: 'Our authorization wording has changed. Update the app, then try again.',
    es: 'El texto de la autorización cambió. Actualice la aplicación y vuelva a intentarlo.',
  },

  bill_not_found: {
    status: 404,
    en: 'That number and ZIP code do not match a bill. Check both and try again.',
    es: 'Ese número y ese código postal no corresponden a ninguna factura. Revíselos y vuelva a intentarlo.',
  },
  express_pay_locked: {
    status: 429,
    en: 'Too many tries. Express Pay is locked for {{minutes}} min. You can still sign in or call us to pay.',
    es: 'Demasiados intentos. El pago exprés está bloqueado por {{minutes}} min. Puede iniciar sesión o llamarnos para pagar.',
  },

  routing_number_format: {
    status: 422,
    en: 'Enter the 9-digit routing number from the bottom left of a check.',
    es: 'Escriba el número de ruta de 9 dígitos que aparece abajo a la izquierda en un cheque.',
  },
  account_number_format: {
    status: 422,
    en: 'Enter an account number of 4 to 17 digits.',
    es: 'Escriba un número de cuenta de 4 a 17 dígitos.',
  },
  account_numbers_differ: {
    status: 422,
    en: 'The two account numbers are not the same.',
    es: 'Los dos números de cuenta no coinciden.',
  },
  test_card_only: {
    status: 422,
    en: 'This demo takes test cards only, such as 4242 4242 4242 4242.',
    es: 'Esta demostración solo acepta tarjetas de prueba, como 4242 4242 4242 4242.',
  },
  card_expiry_format: {
    status: 422,
    en: 'Enter the month and year on the card, like 04/31.',
    es: 'Escriba el mes y el año de la tarjeta, como 04/31.',
  },
  card_expired: { status: 422, en: 'This card has expired.', es: 'Esta tarjeta está vencida.' },
  security_code_format: {
    status: 422,
    en: 'Enter the 3 or 4 digits of the security code.',
    es: 'Escriba los 3 o 4 dígitos del código de seguridad.',
  },

  method_name_has_number: {
    status: 422,
    en: 'Leave the card or account number out of the name.',
    es: 'No incluya el número de tarjeta o de cuenta en el nombre.',
  },
  method_not_ready: {
    status: 409,
    en: 'This payment method cannot be used. Verify it, or choose another.',
    es: 'Este método de pago no se puede usar. Verifíquelo o elija otro.',
  },
  method_in_use: {
    status: 409,
    en: 'Autopay uses this method. Change or cancel autopay first.',
    es: 'El pago automático usa este método. Primero cambie o cancele el pago automático.',
  },
  too_many_methods: {
    status: 409,
    en: 'You can save up to {{most}} payment methods. Remove one first.',
    es: 'Puede guardar hasta {{most}} métodos de pago. Primero elimine uno.',
  },
  deposit_code_format: {
    status: 422,
    en: 'Enter the 6-character code that starts with SM, or the two deposits, like 0.32 0.45.',
    es: 'Escriba el código de 6 caracteres que empieza con SM, o los dos depósitos, como 0.32 0.45.',
  },
  deposit_code_wrong: {
    status: 422,
    en: 'That does not match our deposit. Check your bank statement and try again.',
    es: 'No coincide con nuestro depósito. Revise su estado de cuenta y vuelva a intentarlo.',
  },
  autopay_needs_active_policy: {
    status: 409,
    en: 'Autopay is for active policies only.',
    es: 'El pago automático es solo para pólizas activas.',
  },
  autopay_not_on: {
    status: 404,
    en: 'No policy with that number has autopay on.',
    es: 'Ninguna póliza con ese número tiene el pago automático activado.',
  },

  no_receipt: {
    status: 409,
    en: 'This payment did not go through, so it has no receipt.',
    es: 'Este pago no se completó, así que no tiene recibo.',
  },
  not_refundable: {
    status: 409,
    en: 'Only an authorized payment can be refunded.',
    es: 'Solo se puede reembolsar un pago autorizado.',
  },
  refund_too_early: {
    status: 409,
    en: 'This bank payment has not cleared yet. It can be refunded once it has.',
    es: 'Este pago bancario aún no se ha compensado. Se podrá reembolsar después.',
  },
} as const satisfies Catalogue;
