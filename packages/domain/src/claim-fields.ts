/** What customers and staff send about a claim, for the forms and the API alike. */
import { z } from 'zod';
import {
  claimStatuses,
  earlyOutcomes,
  LONGEST_DESCRIPTION,
  LONGEST_MESSAGE,
  lossTypes,
  MOST_PEOPLE,
  reporterRoles,
} from './claim';
import { calendarDate, instant, optionalText, phone, policyNumber, text, typed } from './fields';
import { parseMoney } from './money';
import { fault } from './problems';

/** Jotted down at the scene, so nothing here is checked but its length. */
const jotted = (longest: number) => optionalText(longest).optional();

export const otherPartyFields = z.object({
  name: jotted(120),
  phone: jotted(40),
  plate: jotted(20),
  vehicle: jotted(120),
  insurer: jotted(120),
  policyNumber: jotted(40),
});

export const witnessFields = z.object({ name: jotted(120), phone: jotted(40) });

export const sceneFields = z.object({
  otherParties: z.array(otherPartyFields).max(MOST_PEOPLE).optional(),
  witnesses: z.array(witnessFields).max(MOST_PEOPLE).optional(),
  policeDepartment: jotted(120),
  policeReportNumber: jotted(60),
});
export type Scene = z.infer<typeof sceneFields>;

/** A guest must give both. */
export const reporterFields = z.object({ reporterName: text(120), reporterPhone: phone });

/** How old `lossAt` may be depends on the day, so `lossDateFault` judges that. */
export const claimReportFields = z.object({
  policyNumber,
  lossAt: instant,
  lossType: z.enum(lossTypes, fault('required')).default('other'),
  locationText: text(500),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  description: text(LONGEST_DESCRIPTION),
  injuries: z.boolean(fault('required')),
  vehicleId: z.guid().nullish().describe("One of the policy's vehicles, from a signed-in customer"),
  vehicleText: jotted(200).describe("The vehicle or property, in the reporter's words"),
  scene: sceneFields.optional(),
  ...reporterFields.partial().shape,
  reporterRole: z.enum(reporterRoles).optional().describe('For a guest. By default `other`.'),
  writtenAt: instant.optional().describe('When a report that waited offline was finished'),
});
export type ClaimReport = z.infer<typeof claimReportFields>;

export const messageFields = z.object({ body: text(LONGEST_MESSAGE) });

const payout = typed((typedAmount) => {
  const amount = parseMoney(typedAmount);
  return amount !== null && amount >= 0 ? amount : null;
}, 'amount_format');

export const claimEventFields = z.object({
  status: z.enum(claimStatuses).describe('The next status, or the same one for a progress note'),
  note: optionalText(2000).default('').describe('The customer sees it'),
  nextStep: optionalText(300).optional(),
  expectedOn: calendarDate.optional().describe('By when the next step is expected'),
  amountPaid: payout.optional().describe('Needed to settle. It may be `0.00`.'),
  outcome: z.enum(earlyOutcomes).optional().describe('Closes early, with `note` as the reason'),
  handlerName: text(120).optional().describe('For a handler who has no account here'),
  handlerPhone: phone.optional(),
});
export type ClaimUpdate = z.infer<typeof claimEventFields>;

export const linkFields = z.object({ policyNumber });

export const verificationFields = z.object({
  verifiedBy: text(300).describe('How the reporter was shown to be the policyholder'),
});
