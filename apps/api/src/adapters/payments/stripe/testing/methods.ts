/** Stripe's test payment methods. Add `__` and anything to an id to get another one like it. */
const card = (last4: string, behaviour = {}) => ({
  type: 'card',
  card: { brand: 'visa', last4, exp_month: 4, exp_year: new Date().getUTCFullYear() + 4 },
  ...behaviour,
});
const bank = (last4: string, behaviour = {}) => ({
  type: 'us_bank_account',
  us_bank_account: { bank_name: 'STRIPE TEST BANK', last4 },
  ...behaviour,
});
const declined = (decline_code: string) => ({ declines: { code: 'card_declined', decline_code } });

const kinds = {
  pm_card_visa: card('4242'),
  pm_card_chargeDeclined: card('0002', declined('generic_decline')),
  pm_card_chargeDeclinedInsufficientFunds: card('9995', declined('insufficient_funds')),
  pm_card_chargeDeclinedStolenCard: card('9979', declined('stolen_card')),
  pm_card_threeDSecure2Required: card('3220', { challenges: true }),
  pm_usBankAccount_success: bank('6789'),
  pm_usBankAccount_insufficientFunds: bank('2227', { bounces: 'insufficient_funds' }),
  pm_usBankAccount_accountClosed: bank('1113', { bounces: 'account_closed' }),
  // Ours: an account whose numbers were typed.
  pm_usBankAccount_unverified: bank('4321', { isUnverified: true }),
};

export function newMethod(id: string) {
  const kind = kinds[id.split('__')[0]];
  return kind && { ...kind, id, object: 'payment_method', customer: null, hasMandate: false };
}
