import type { Translated } from './language';

/** Why a processor refused or returned a payment. A lost or stolen card is a plain `declined`. */
export const refusals = {
  declined: {
    en: 'The bank declined it. Try another payment method, or call the bank.',
    es: 'El banco lo rechazó. Pruebe otro método de pago o llame al banco.',
  },
  insufficient_funds: {
    en: 'The account does not have enough funds.',
    es: 'La cuenta no tiene fondos suficientes.',
  },
  expired_card: { en: 'The card has expired.', es: 'La tarjeta está vencida.' },
  wrong_details: {
    en: 'Some of the card details are wrong.',
    es: 'Algunos datos de la tarjeta son incorrectos.',
  },
  authentication_failed: {
    en: 'The bank could not confirm that the cardholder approved it.',
    es: 'El banco no pudo confirmar que el titular de la tarjeta lo aprobó.',
  },
  account_unverified: {
    en: 'The bank account has not been verified.',
    es: 'La cuenta bancaria no se ha verificado.',
  },
  account_closed: {
    en: 'The bank account is closed or could not be found.',
    es: 'La cuenta bancaria está cerrada o no se encontró.',
  },
  disputed: {
    en: 'The bank was told that it was not authorized.',
    es: 'Se informó al banco que no estaba autorizado.',
  },
  unusable: {
    en: 'This payment method could not be used. Enter it again, or try another.',
    es: 'No se pudo usar este método de pago. Vuelva a escribirlo o pruebe otro.',
  },
} as const satisfies Record<string, Translated>;

export type Refusal = keyof typeof refusals;
export const refusalCodes = Object.keys(refusals) as [Refusal, ...Refusal[]];

/** After these, a saved method must not be charged again. */
export function endsMethod(refusal: Refusal): boolean {
  return refusal === 'account_closed' || refusal === 'disputed';
}
