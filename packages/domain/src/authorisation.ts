/** What a payer agrees to. The app shows these words, and the API records the same ones. */
import { CHANGED_AMOUNT_NOTICE_DAYS, type AutopayPlan } from './autopay';
import type { Insurer } from './insurer';
import { describeInstrument, type Instrument } from './instrument';
import type { Language, Translated } from './language';
import { formatMoney, type Cents } from './money';

/** Raise it with any change below: the API refuses an app that shows other words than it records. */
export const AUTHORISATION_VERSION = '1';

export type AuthorisationTerms =
  | { kind: 'bankPayment'; amount: Cents; willSave?: boolean }
  | { kind: 'savedBank' }
  | {
      kind: 'autopay';
      plan: AutopayPlan;
      policyNumber: string;
      instrument: Omit<Instrument, 'expiry'>;
    };

const plans: Record<AutopayPlan, Translated> = {
  minimum: { en: 'the minimum due', es: 'el pago mínimo' },
  full: { en: 'the full amount due', es: 'el saldo pendiente total' },
};

function wordingOf(terms: AuthorisationTerms, { legalName, phones }: Insurer): Translated {
  if (terms.kind === 'autopay') {
    const { plan, policyNumber, instrument } = terms;
    return {
      en: `I authorize ${legalName} to charge my ${describeInstrument(instrument, 'en')} for ${plans[plan].en} on policy ${policyNumber}, on or after each due date, until I cancel. I will get a notice before each payment, at least ${CHANGED_AMOUNT_NOTICE_DAYS} days before if the amount has changed. I can cancel at any time before a payment, in the app or by calling ${phones.service}.`,
      es: `Autorizo a ${legalName} a cobrar a mi ${describeInstrument(instrument, 'es')} ${plans[plan].es} de la póliza ${policyNumber}, en cada fecha de vencimiento o después, hasta que yo lo cancele. Recibiré un aviso antes de cada pago, con al menos ${CHANGED_AMOUNT_NOTICE_DAYS} días de anticipación si el monto cambió. Puedo cancelar en cualquier momento antes de un pago, en la aplicación o llamando al ${phones.service}.`,
    };
  }

  const saving = {
    en: `I authorize ${legalName} to keep this bank account on file, to verify it with small deposits if needed, and to debit it electronically for the payments that I approve. I can withdraw this by removing the account in the app or calling ${phones.service}.`,
    es: `Autorizo a ${legalName} a guardar esta cuenta bancaria, a verificarla con depósitos pequeños si hace falta y a debitar de ella electrónicamente los pagos que yo apruebe. Puedo retirar esta autorización eliminando la cuenta en la aplicación o llamando al ${phones.service}.`,
  };
  if (terms.kind === 'savedBank') return saving;

  const amount = formatMoney(terms.amount);
  const debit = {
    en: `I authorize ${legalName} to debit my bank account electronically, once, for ${amount}, on or after today, and to credit it if needed to correct an error. To withdraw this before the debit is sent, I can call ${phones.service}.`,
    es: `Autorizo a ${legalName} a debitar electrónicamente ${amount} de mi cuenta bancaria, una sola vez, hoy o después, y a acreditarla si hace falta corregir un error. Para retirar esta autorización antes de que se envíe el débito, puedo llamar al ${phones.service}.`,
  };
  return terms.willSave
    ? { en: `${debit.en} ${saving.en}`, es: `${debit.es} ${saving.es}` }
    : debit;
}

export function authorisationText(terms: AuthorisationTerms, insurer: Insurer, language: Language) {
  return wordingOf(terms, insurer)[language];
}
