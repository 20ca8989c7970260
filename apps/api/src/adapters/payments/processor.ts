import type { DepositProof } from '@insurance/domain/bank';
import type { Instrument } from '@insurance/domain/instrument';
import type { Cents } from '@insurance/domain/money';
import type { PaymentMethod } from '@insurance/domain/payment';
import type { Refusal } from '@insurance/domain/refusals';

/** Where and when a payer authorised bank debits. */
export interface Mandate {
  address: string;
  userAgent: string;
  createdAt: Date;
}

export interface ChargeOrder {
  reference: string;
  amount: Cents;
  method: PaymentMethod;
  token: string;
  /** Needed for a saved method, and for one that `willSave`. */
  customer?: string;
  willSave?: boolean;
}

export interface Confirmation {
  mandate?: Mandate;
  /** Nobody is there to answer a challenge. */
  isUnattended?: boolean;
  /** Reopens the payer's app after a challenge. */
  returnUrl?: string;
}

/** No money moves after `declined` or `cancelled`, whatever anyone does with the charge. */
export type Charge = {
  /** Money went back in a way that the ledger has no entry for, such as twice, or by a dispute of a part. */
  needsReview?: boolean;
} & (
  | { state: 'unconfirmed' | 'processing' | 'cancelled' | 'refunded' }
  | { state: 'challenge'; clientSecret: string }
  | { state: 'declined' | 'returned'; refusal: Refusal }
  | {
      state: 'accepted';
      /** A bank debit is accepted days before it clears. */
      hasCleared: boolean;
      /** The sum of its refunds so far, where that is less than all of it. */
      partRefunded?: Cents;
      /** When to look again, in case news of a return gets lost. */
      recheckAt?: Date;
    }
);

export interface SetupOrder extends Omit<Confirmation, 'isUnattended'> {
  customer: string;
  method: PaymentMethod;
  token: string;
}

export type Setup = { id?: string; instrument?: Instrument } & (
  | { state: 'processing' | 'verifying' | 'ready' }
  | { state: 'challenge'; clientSecret: string }
  | { state: 'declined'; refusal: Refusal }
);

/**
 * A payment processor. A charge is opened, which moves no money, and confirmed only once its id is
 * stored. So every call may be repeated, at any time and by several processes at once, and none
 * relies on the processor remembering an idempotency key. A call that throws has an unknown result.
 */
export interface Processor {
  /** Undefined for a token that the processor will not take. */
  openCharge(order: ChargeOrder): Promise<{ id: string; instrument: Instrument } | undefined>;
  confirmCharge(id: string, confirmation: Confirmation): Promise<Charge>;
  readCharge(id: string): Promise<Charge>;
  /** Cancels it if it is not too late, and says how it stands. */
  cancelCharge(id: string): Promise<Charge>;
  /** Refunds all of it if that can be done, and says how it stands. */
  refundCharge(id: string): Promise<Charge>;

  addCustomer(customerId: string): Promise<string>;
  saveMethod(order: SetupOrder): Promise<Setup>;
  readSetup(id: string): Promise<Setup>;
  /** Still `verifying` after a wrong proof. */
  verifySetup(id: string, proof: DepositProof): Promise<Setup>;
  forgetMethod(token: string): Promise<void>;

  /** The client secret with which a payer signs in to their bank, to verify an account at once. */
  startBankLogin?(): Promise<string>;
  /** The charge or setup that a webhook is about, if any. Undefined when its signature is wrong. */
  readWebhook?(
    body: Buffer,
    signature: string,
  ): { chargeId?: string; setupId?: string } | undefined;
  /** Stands in for the payer's bank. Says which charge or setup the challenge was for. */
  answerTestChallenge?(clientSecret: string, passed: boolean): Promise<string | undefined>;
}
