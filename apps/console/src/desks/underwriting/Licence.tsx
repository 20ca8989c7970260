import { Anchor, Group } from '@mantine/core';
import { api, unwrap, useAction } from '../../services';
import { ProblemAlert } from '../../ui';

interface LicenceProps {
  /** Where the number is kept: with a request to add a driver, or with a driver. */
  of: 'change-requests' | 'drivers';
  id: string;
  driver: { name: string; licenceState: string; licenceNumber: string };
}

export function Licence({ of, id, driver }: LicenceProps) {
  const reveal = useAction(() =>
    unwrap(api.POST(`/staff/${of}/{id}/reveal-licence`, { params: { path: { id } } })),
  );
  const verb = reveal.data ? 'Hide' : 'Reveal';

  return (
    <Group gap="xs">
      <span aria-live="polite">
        {driver.licenceState} {(reveal.data ?? driver).licenceNumber}
      </span>
      <Anchor
        component="button"
        mih={24}
        title="Revealing is recorded in the audit trail"
        aria-label={`${verb} the license number of ${driver.name}`}
        onClick={() => (reveal.data ? reveal.reset() : reveal.mutate())}
      >
        {verb}
      </Anchor>
      <ProblemAlert error={reveal.error} />
    </Group>
  );
}
