import { ageOn } from '@insurance/domain/age';
import { addressLine, nameOfVehicle } from '@insurance/domain/change';
import { todayIn } from '@insurance/domain/local-day';
import { Divider, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Schemas } from '../../services';
import { Facts, Panel, showDate, showMoney, showName } from '../../ui';
import { Licence } from './Licence';

type Policy = Schemas['PolicyDetail'];

/** Only what is yet to happen: who has long been on the policy needs no date. */
function movesOf({ addedOn, removedOn }: Policy['vehicles' | 'drivers'][number], today: string) {
  const joins = addedOn && addedOn > today && `Joins ${showDate(addedOn)}`;
  return [joins, removedOn && `Leaves ${showDate(removedOn)}`];
}

const joined = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

function Part({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <Divider color="var(--line)" />
      <Title order={3}>{title}</Title>
      <Stack gap={6}>{children}</Stack>
    </>
  );
}

export function PolicyPanel({ policy }: { policy: Policy }) {
  const today = todayIn(policy.state);
  const terms = policy.terms
    .slice(-2)
    .map(({ effective, expires, premium }) =>
      joined([`${showDate(effective)} to ${showDate(expires)}`, premium && showMoney(premium)]),
    );
  const coveragesOf = (vin: string | null) =>
    policy.coverages
      .filter((coverage) => coverage.vin === vin)
      .map(({ name, limit, deductible }) => (
        <Text key={name} c="dimmed">
          {name}: {joined([limit, deductible && `${showMoney(deductible)} deductible`])}
        </Text>
      ));

  return (
    <Panel title={`${showName(policy.type)} policy ${policy.number}`}>
      <Facts
        facts={{
          Policyholder: policy.holderName,
          Phone: policy.holderPhone,
          Address: addressLine(policy),
          Status: policy.status === 'cancelled' ? 'Canceled' : showName(policy.status),
          'Term and premium': terms.join('\n'),
          'Amount due': showMoney(policy.amountDue),
        }}
      />
      <Part title="Coverages">{coveragesOf(null)}</Part>
      <Part title="Vehicles">
        {policy.vehicles.map((vehicle) => (
          <div key={vehicle.id}>
            <Text>{joined([nameOfVehicle(vehicle), vehicle.vin, ...movesOf(vehicle, today)])}</Text>
            {coveragesOf(vehicle.vin)}
          </div>
        ))}
      </Part>
      <Part title="Drivers">
        {policy.drivers.map((driver) => (
          <div key={driver.id}>
            <Text>
              {joined([driver.name, `Age ${ageOn(today, driver.dob)}`, ...movesOf(driver, today)])}
            </Text>
            <Text component="div" c="dimmed">
              <Licence of="drivers" id={driver.id} driver={driver} />
            </Text>
          </div>
        ))}
      </Part>
    </Panel>
  );
}
