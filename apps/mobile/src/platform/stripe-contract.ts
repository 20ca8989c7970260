/** What the app asks of Stripe. Numbers go in, and only a token and the last four digits come out. */
import type { Ref } from 'react';

export interface StripeMethod {
  token: string;
  last4: string | null;
}

/** Stripe's own words, in the device's language, for why it would not take a card or account. */
export interface StripeRefusal {
  refusal: string | undefined;
}

export type Tokenised = StripeMethod | StripeRefusal;

export interface BankAccount {
  holderName: string;
  accountType: 'checking' | 'savings';
  routingNumber: string;
  accountNumber: string;
}

export interface CardInputHandle {
  tokenise(): Promise<Tokenised>;
}

export interface CardInputProps {
  ref: Ref<CardInputHandle>;
  publishableKey: string;
  label: string;
  colors: { text: string; placeholder: string; error: string; background: string };
  /** Stripe's code could not be loaded or started. */
  onUnavailable(): void;
}

export interface Stripe {
  /** What the API must confirm a card with, where the bank's page does not close by itself. */
  returnUrl?: string;
  tokeniseBank(publishableKey: string, account: BankAccount): Promise<Tokenised>;
  /** Null if the payer closed the bank's window. The API confirms the intent, with the mandate. */
  signInToBank(
    publishableKey: string,
    clientSecret: string,
    holderName: string,
  ): Promise<Tokenised | null>;
  /** Runs 3-D Secure. Only the API knows for sure how it ended, so nothing is returned. */
  authenticate(
    publishableKey: string,
    clientSecret: string,
    purpose: 'payment' | 'setup',
  ): Promise<void>;
}
