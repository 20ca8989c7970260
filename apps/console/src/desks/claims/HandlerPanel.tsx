import { Anchor, Button, Select } from '@mantine/core';
import { Link } from 'react-router';
import { api, unwrap, useAction, useMembers, useUser, type Schemas } from '../../services';
import { Facts, Panel, ProblemAlert, showDate, showMoney, showName } from '../../ui';

export function HandlerPanel({ claim }: { claim: Schemas['StaffClaim'] }) {
  const user = useUser();
  const members = useMembers();
  const assigning = useAction(
    (handlerId: string) =>
      unwrap(
        api.PUT('/staff/claims/{id}/handler', {
          params: { path: { id: claim.id } },
          body: { handlerId },
        }),
      ),
    { done: 'Claim assigned' },
  );
  const handlers = (members.data ?? [])
    .filter(({ status }) => status === 'active')
    .map(({ id, name }) => ({ value: id, label: name }));
  const isOpen = claim.status !== 'closed';
  const canTakeOver = isOpen && claim.handlerName !== null && claim.handlerId !== user.id;

  return (
    <Panel
      title="Handling"
      actions={
        user.role === 'admin' && (
          <Anchor component={Link} to={`/audit?subject=${claim.id}`} size="xs">
            Audit trail
          </Anchor>
        )
      }
    >
      {isOpen && (
        <Select
          label="Handler"
          placeholder={claim.handlerName ?? 'Nobody yet'}
          searchable
          allowDeselect={false}
          nothingFoundMessage="No such colleague"
          data={handlers}
          value={claim.handlerId}
          onChange={(handlerId) => handlerId && assigning.mutate(handlerId)}
        />
      )}
      {canTakeOver && (
        <Button variant="default" size="xs" onClick={() => assigning.mutate(user.id)}>
          Assign to me
        </Button>
      )}
      <ProblemAlert error={assigning.error ?? members.error} />
      <Facts
        facts={{
          Handler: !isOpen && claim.handlerName,
          Next: claim.nextStep,
          'Expected by': claim.expectedOn && showDate(claim.expectedOn),
          Outcome: claim.outcome && showName(claim.outcome),
          'Amount paid': claim.amountPaid && showMoney(claim.amountPaid),
        }}
      />
    </Panel>
  );
}
