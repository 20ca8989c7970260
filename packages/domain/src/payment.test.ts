import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDepositProof, parseRoutingNumber } from './bank';
import { amountFault, billState, isBelowMinimum, maskName } from './bill';
import { expiryState, parseExpiry } from './instrument';
import { ledgerEffectOf, paymentStages, stepsTo } from './payment';
import { amountField, bankAccountForm, methodName, testCardForm } from './payment-forms';
import { testBankToken, testCards, testCardToken, testRoutingNumber } from './test-gateway';

const faultOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('amounts', () => {
  test('an amount is allowed exactly when it is from $1.00 up to the amount due', () => {
    const money = fc.integer({ min: -300, max: 300 });
    fc.assert(
      fc.property(money, money, money, (amount, amountDue, minimumDue) => {
        const isAllowed = amountFault(amount, { amountDue, minimumDue }) === null;
        expect(isAllowed).toBe(amount >= 100 && amount <= amountDue);
      }),
      {
        numRuns: 1000,
        examples: [
          [100, 100, 0],
          [99, 100, 0],
          [101, 100, 0],
        ],
      },
    );
  });

  test('a bill that cannot be paid says why', () => {
    expect([-1, 0, 99, 100].map(billState)).toEqual(['credit', 'paid', 'tooSmall', 'payable']);
  });

  test('what is typed or pasted is that amount or a clear refusal, never another', () => {
    const bill = { amountDue: 170000, minimumDue: 10000 };
    const field = amountField(bill);
    expect(['86,40', '$1,659.84'].map((typed) => field.parse(typed))).toEqual([8640, 165984]);
    expect(['1.200', '1700.01', '0.99', '-5', ''].map((typed) => faultOf(field, typed))).toEqual([
      'amount_format',
      'amount_over_due',
      'amount_too_small',
      'amount_too_small',
      'required',
    ]);
    expect([9999, 10000].map((amount) => isBelowMinimum(amount, bill.minimumDue))).toEqual([
      true,
      false,
    ]);
  });
});

test('however news of a payment is repeated and reordered, it is taken at most once and given back at most once', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...paymentStages)), (news) => {
      const stages = ['pending'];
      for (const found of news) stages.push(...stepsTo(stages.at(-1), found));
      const signs = stages.flatMap((stage) => ledgerEffectOf(stage)?.sign ?? []);
      expect([[], [-1], [-1, 1]]).toContainEqual(signs);
      expect(signs.length === 1).toBe(stages.at(-1) === 'authorised');
      expect(stages.length > 1).toBe(news.some((found) => found !== 'pending'));
    }),
    { numRuns: 1000 },
  );
});

describe('bank accounts', () => {
  const withCheckDigit = (eight: string) =>
    [...'0123456789'].map((digit) => eight + digit).filter(parseRoutingNumber);

  test('one check digit fits, and any one mistyped digit is caught', () => {
    const firstEight = fc.stringMatching(/^(0[1-9]|1[0-2]|2[1-9]|3[0-2])\d{6}$/);
    fc.assert(
      fc.property(firstEight, fc.nat(8), fc.integer({ min: 1, max: 9 }), (eight, place, slip) => {
        const fitting = withCheckDigit(eight);
        expect(fitting).toHaveLength(1);
        const digits = [...fitting[0]].map(Number);
        digits[place] = (digits[place] + slip) % 10;
        expect(parseRoutingNumber(digits.join(''))).toBeNull();
      }),
    );
  });

  test('a routing number keeps its zeros, and nonsense is refused', () => {
    expect(parseRoutingNumber(' 0123-4567 2 ')).toBe('012345672');
    for (const typed of ['000000000', '012345673', '12345672', '990000000', 'abcdefghi']) {
      expect(parseRoutingNumber(typed), typed).toBeNull();
    }
  });

  test('the account number must be typed twice alike', () => {
    const form = {
      holderName: 'A B',
      accountType: 'checking',
      routingNumber: testRoutingNumber,
      accountNumber: '0012 3456',
    };
    expect(bankAccountForm.parse({ ...form, accountNumberAgain: '00123456' }).accountNumber).toBe(
      '00123456',
    );
    expect(faultOf(bankAccountForm, { ...form, accountNumberAgain: '00123465' })).toBe(
      'account_numbers_differ',
    );
  });

  test('proof of deposits is read as a statement shows it', () => {
    expect(
      ['sm 11aa', '$0.32, $0.05', '32 45', '0,32 0,45', '3245'].map(parseDepositProof),
    ).toEqual([
      { code: 'SM11AA' },
      { amounts: [32, 5] },
      { amounts: [32, 45] },
      { amounts: [32, 45] },
      null,
    ]);
  });
});

describe('cards', () => {
  test('a test token never holds more of a number than its last four digits', () => {
    expect(testCardToken('4242 4242 4242 4242')).toBe('test_approved');
    expect(testCardToken(testCards.test_declined.number, '2031-04')).toBe('test_declined__203104');
    expect(testBankToken('5550 0012 3499')).toBe('test_bank__3499');
    const form = { cardNumber: '4929000000006', expiry: '01/99', securityCode: '123' };
    expect(faultOf(testCardForm, form)).toBe('test_card_only');
    expect(
      faultOf(testCardForm, { ...form, cardNumber: '4242424242424242', expiry: '01/20' }),
    ).toBe('card_expired');
    expect(faultOf(methodName, 'Visa 4242 4242 4242 4242')).toBe('method_name_has_number');
    expect(faultOf(methodName, 'Visa 4242')).toBeUndefined();
  });

  test('a card is good through its month, with a warning from 30 days before that', () => {
    expect(['4/31', '0431', '04 / 2031', '1/20', '13/31'].map(parseExpiry)).toEqual([
      '2031-04',
      '2031-04',
      '2031-04',
      '2020-01',
      null,
    ]);
    const days = ['2031-03-01', '2031-03-02', '2031-04-30', '2031-05-01'];
    expect(days.map((day) => expiryState('2031-04', day))).toEqual([
      'valid',
      'expiring',
      'expiring',
      'expired',
    ]);
  });
});

test('a name is masked to two initials at most', () => {
  expect(['María de la Cruz', ' cher ', '王小明', '"Al" & Émile'].map(maskName)).toEqual([
    'M. C.',
    'C.',
    '王.',
    'A. É.',
  ]);
});
