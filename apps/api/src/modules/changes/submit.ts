import type { Change } from '@insurance/domain/change';
import { effectiveDateFault } from '@insurance/domain/change-rules';
import { maskLicence } from '@insurance/domain/licence';
import { todayIn } from '@insurance/domain/local-day';
import { numberKey } from '@insurance/domain/policy';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { changeRequests } from '../../db/schema/changes';
import { Problem } from '../../http/problem';
import { lockPolicy } from '../policies';
import { refusal, requireAllowed, withMembers, type PolicyWithMembers } from './allowed';
import { publishRequest } from './requests';
import type { AskedChange } from './schemas';

/** Spells out what a request merely points to, and masks a licence number. */
function resolve(context: Context, policy: PolicyWithMembers, asked: AskedChange): Change {
  function theOne<Member>([member, another]: Member[]): Member {
    if (!member || another) throw refusal(context, 'not_on_policy');
    return member;
  }

  function vehicleBy(given: { id?: string; vin?: string }) {
    const { id, vin, year, make, model } = theOne(
      policy.vehicles.filter((vehicle) =>
        given.id ? vehicle.id === given.id : vehicle.vin === numberKey(given.vin ?? ''),
      ),
    );
    return { id, vin, year, make, model };
  }

  function driverBy(given: { id?: string; name?: string; dob?: string }) {
    const isNamed = ({ name, dob }: { name: string; dob: string }) =>
      name.toLowerCase() === given.name?.toLowerCase() && dob === (given.dob ?? dob);
    const { id, name, dob, licenceMasked, licenceState } = theOne(
      policy.drivers.filter((driver) => (given.id ? driver.id === given.id : isNamed(driver))),
    );
    return { id, name, dob, licenceNumber: licenceMasked, licenceState };
  }

  const { kind, payload } = asked;
  switch (kind) {
    case 'replaceVehicle':
      return { kind, payload: { ...payload, replaces: vehicleBy(payload.replaces) } };
    case 'removeVehicle':
      return { kind, payload: vehicleBy(payload) };
    case 'addDriver':
      return { kind, payload: { ...payload, licenceNumber: maskLicence(payload.licenceNumber) } };
    case 'removeDriver':
      return { kind, payload: driverBy(payload) };
    default:
      return asked;
  }
}

export async function submitChange(
  context: Context,
  transaction: Transaction,
  id: string,
  asked: AskedChange,
) {
  const policy = await withMembers(transaction, await lockPolicy(transaction, asked.policyId));
  const today = todayIn(policy.state);
  const { effectiveDate = today } = asked;
  const fault = effectiveDateFault(effectiveDate, today);
  if (fault) throw new Problem(fault, { field: 'effectiveDate' });

  const change = resolve(context, policy, asked);
  requireAllowed(context, change, policy, effectiveDate);

  const licenceSealed =
    asked.kind === 'addDriver' ? context.cipher.seal(asked.payload.licenceNumber) : null;
  await transaction
    .insert(changeRequests)
    .values({ ...change, id, policyId: policy.id, effectiveDate, licenceSealed });
  await publishRequest(transaction, id, 'submitted');
}
