import { z } from 'zod';
import { instant, optionalText, phone, policyNumber, text } from './fields';
import { address, landmark, latitude, longitude, whereabouts } from './location';
import { fault } from './problems';
import { glassDamages, roadsideServices } from './service';

const roadsideService = z.enum(roadsideServices, fault('service_required'));
const glassDamage = z.enum(glassDamages, fault('damage_required'));
const vehicle = text(120);
const reporterName = text(120);

const particulars = {
  vehicle: vehicle.nullish().describe('In words that help a driver find it'),
  lat: latitude.nullish().describe("The device's own position, never a geocoded one"),
  lng: longitude.nullish(),
  accuracyM: z.number().min(0).max(1e7).nullish(),
  locationText: address.nullish().describe('As typed. Needed without `lat` and `lng`'),
  landmark: landmark.nullish(),
  reporterName: reporterName.nullish().describe('Needed from a guest'),
  reporterPhone: phone.nullish().describe("Needed unless the customer's own policy has one"),
};

export const newServiceRequest = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('roadside'),
      subtype: roadsideService,
      policyNumber: policyNumber.nullish(),
      everyoneSafe: z.boolean().nullish(),
      ...particulars,
    }),
    z.object({ kind: z.literal('glass'), subtype: glassDamage, policyNumber, ...particulars }),
  ])
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    ...fault('location_required'),
    path: ['lat'],
  })
  .refine(({ lat, locationText }) => typeof lat === 'number' || Boolean(locationText), {
    ...fault('location_required'),
    path: ['locationText'],
  });
export type NewServiceRequest = z.infer<typeof newServiceRequest>;

const asked = { whereabouts, vehicle, reporterName, reporterPhone: phone };

/** What the app asks for. Someone who is stranded may not have the policy number at hand. */
export const serviceForms = {
  roadside: z.object({ subtype: roadsideService, policyNumber: optionalText(40), ...asked }),
  glass: z.object({ subtype: glassDamage, policyNumber, ...asked }),
};

export const dispatchOrder = z.object({
  provider: text(120),
  providerPhone: phone.nullish(),
  arrivalAt: instant,
});
export type DispatchOrder = z.infer<typeof dispatchOrder>;

export const cancellation = z.object({ reason: text(500).describe('The customer reads it') });

const MINUTE_MS = 60_000;

/** From a few minutes ago, since clocks differ, to the 60 days that ordering glass can take. */
export function isPlausibleArrival(arrivalAt: Date, now = new Date()): boolean {
  const minutesAhead = (arrivalAt.getTime() - now.getTime()) / MINUTE_MS;
  return minutesAhead >= -10 && minutesAhead <= 60 * 24 * 60;
}
