/** What autopay takes, and when. */
import { SMALLEST_PAYMENT, type Bill } from './bill';
import { addDays, daysBetween, type CalendarDate } from './dates';
import { cents, type Cents } from './money';

export const autopayPlans = ['minimum', 'full'] as const;
export type AutopayPlan = (typeof autopayPlans)[number];

/** Regulation E asks for this much notice of a debit that differs from the one before. */
export const CHANGED_AMOUNT_NOTICE_DAYS = 10;
/** Two days to spare, so that a short outage delays no payment. */
export const NOTICE_LEAD_DAYS = CHANGED_AMOUNT_NOTICE_DAYS + 2;
export const REMINDER_LEAD_DAYS = 5;

/** Never more than is due now, nor than was announced. Zero where that is too small to charge. */
export function autopayAmount(plan: AutopayPlan, bill: Bill, announced = Infinity): Cents {
  const planned = plan === 'full' ? bill.amountDue : bill.minimumDue;
  const amount = Math.min(planned, bill.amountDue, announced);
  return cents(amount < SMALLEST_PAYMENT ? 0 : amount);
}

/** The due date, unless a notice sent today would come too late for it. */
export function autopayDate(dueDate: CalendarDate, today: CalendarDate, hasChanged: boolean) {
  const earliest = addDays(today, hasChanged ? CHANGED_AMOUNT_NOTICE_DAYS : 0);
  return earliest > dueDate ? earliest : dueDate;
}

interface Situation {
  plan: AutopayPlan;
  bill: Bill;
  dueDate: CalendarDate;
  today: CalendarDate;
  /** What was last taken, or else what the customer saw on turning autopay on. */
  usualAmount: Cents;
  announced?: { amount: Cents; chargeOn: CalendarDate };
}

type AutopayStep =
  | { action: 'wait' | 'skip' }
  | { action: 'announce'; amount: Cents; chargeOn: CalendarDate }
  | { action: 'charge'; amount: Cents };

/** What to do today about a due date that autopay has not yet dealt with. */
export function nextAutopayStep(situation: Situation): AutopayStep {
  const { plan, bill, dueDate, today, usualAmount, announced } = situation;
  const daysLeft = daysBetween(today, dueDate);

  if (announced && announced.chargeOn <= today) {
    const amount = autopayAmount(plan, bill, announced.amount);
    return amount > 0 ? { action: 'charge', amount } : { action: 'skip' };
  }
  const amount = autopayAmount(plan, bill);
  if (announced) {
    // A rise that comes too late for its own notice is left for the customer or the next bill.
    const isInTime = amount > announced.amount && daysLeft >= CHANGED_AMOUNT_NOTICE_DAYS;
    return isInTime ? { action: 'announce', amount, chargeOn: dueDate } : { action: 'wait' };
  }
  if (amount === 0) return { action: daysLeft < 0 ? 'skip' : 'wait' };
  if (daysLeft > NOTICE_LEAD_DAYS) return { action: 'wait' };
  const chargeOn = autopayDate(dueDate, today, amount !== usualAmount);
  return { action: 'announce', amount, chargeOn };
}
