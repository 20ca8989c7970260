import type { Instrument } from '@insurance/domain/instrument';
import type { PaymentMethod } from '@insurance/domain/payment';
import type { Ref } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Tokenised } from '../../platform/stripe-contract';
import { WordedError } from '../../services/errors';
import { translate } from './strings';

/** A card or account once its numbers have been swapped for the processor's token. */
export interface NewMethod extends Omit<Instrument, 'expiry'> {
  token: string;
}

/** Fields that keep the numbers to themselves, and hand out only a token. */
export interface TokenSource {
  /** Null if a field is wrong, which it then says, or if the payer backed out. */
  tokenise(): Promise<NewMethod | null>;
}

export interface FieldsProps {
  ref: Ref<TokenSource>;
}

export async function validValues<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
): Promise<Parsed | null> {
  let valid: Parsed | null = null;
  await form.handleSubmit((values) => void (valid = values))();
  return valid;
}

export async function fromStripe(
  method: PaymentMethod,
  call: Promise<Tokenised | null>,
): Promise<NewMethod | null> {
  const result = await call.catch(() => ({ refusal: undefined }));
  if (result && 'refusal' in result) {
    throw new WordedError(result.refusal ?? translate('processorUnreachable'));
  }
  return result && { ...result, method, brand: null };
}
