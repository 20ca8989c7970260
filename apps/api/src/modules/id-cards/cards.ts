/** Cards are not stored. They follow from the policy as it stands, so none outlives its cover. */
import { nameOfVehicle } from '@insurance/domain/change';
import { cardPeriod, inShowingOrder, termsWithCards } from '@insurance/domain/id-card';
import type { Insurer } from '@insurance/domain/insurer';
import { todayIn } from '@insurance/domain/local-day';
import { stateNames } from '@insurance/domain/states';
import { wordingFor } from '@insurance/domain/wording';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isGiven, prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { vehicles } from '../../db/schema/policies';
import { API_PREFIX } from '../../http/api';
import { hashOf } from '../../http/caller';
import { termsOf, type PolicyRow } from '../policies';
import type { IdCard } from './schemas';

/** With where the state's own form is stored, if the insurer supplied one. */
type IssuedCard = IdCard & { storageKey: string | undefined };

const vehiclesOf = prepared('vehicles_of_policy', (db) =>
  db
    .select()
    .from(vehicles)
    .where(isGiven(vehicles.policyId, 'policyId'))
    .orderBy(desc(vehicles.year), vehicles.vin),
);

const stateFormsOf = prepared('state_forms_of_policy', (db) =>
  db
    .select()
    .from(documents)
    .where(and(isGiven(documents.policyId, 'policyId'), eq(documents.kind, 'id_card')))
    .orderBy(desc(documents.createdAt)),
);

function factsOf(insurer: Insurer, policy: PolicyRow, vehicle: typeof vehicles.$inferSelect) {
  const { street, city, state, zip } = policy;
  return {
    policyId: policy.id,
    vehicleId: vehicle.id,
    stateName: stateNames[state],
    policyNumber: policy.number,
    insurer: {
      legalName: insurer.legalName,
      naic: insurer.naic,
      claimsPhone: insurer.phones.claims,
    },
    insured: { name: policy.holderName, address: `${street}\n${city}, ${state} ${zip}` },
    vehicle: { name: nameOfVehicle(vehicle), vin: vehicle.vin },
    notice: {
      en: wordingFor(insurer.idCardNotice, state, 'en'),
      es: wordingFor(insurer.idCardNotice, state, 'es'),
    },
  };
}

/** One card for each vehicle and term, those in force first. */
export async function cardsOf({ db, insurer }: Context, policy: PolicyRow): Promise<IssuedCard[]> {
  if (policy.type !== 'auto' || policy.status !== 'active' || !policy.idCardEligible) return [];

  const today = todayIn(policy.state);
  const given = { policyId: policy.id };
  const [termRows, vehicleRows, stateForms] = await Promise.all([
    termsOf(db, given),
    vehiclesOf(db, given),
    stateFormsOf(db, given),
  ]);

  const cards = termsWithCards(termRows, today).flatMap((term) =>
    vehicleRows.flatMap((vehicle): IssuedCard[] => {
      const period = cardPeriod(term, vehicle, today);
      if (!period) return [];

      const id = `${vehicle.id}_${term.effective}`;
      const storageKey = stateForms.find(
        (form) => form.vehicleId === vehicle.id && form.termEffective === term.effective,
      )?.storageKey;
      const card = { id, ...period, ...factsOf(insurer, policy, vehicle), storageKey };
      return [
        {
          ...card,
          form: storageKey ? 'state' : 'standard',
          pdfUrl: `${API_PREFIX}/policies/${policy.id}/idcards/${id}/pdf`,
          version: hashOf(JSON.stringify(card)).slice(0, 16),
        },
      ];
    }),
  );
  return inShowingOrder(cards, today);
}
