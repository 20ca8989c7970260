import { canCloseEarly, nextStatus, type ClaimStatus } from '@insurance/domain/claim';
import { Button } from '@mantine/core';
import { useState } from 'react';
import type { Schemas } from '../../services';
import { UpdateDialog, type Move } from './UpdateDialog';

const moveTitles: Partial<Record<ClaimStatus, string>> = {
  assigned: 'Take claim',
  inspecting: 'Start inspection',
  settled: 'Settle',
  closed: 'Close claim',
};

export function ClaimActions({ claim }: { claim: Schemas['StaffClaim'] }) {
  // Fixed when the dialog opens, so that a colleague's move cannot change what is being written.
  const [move, setMove] = useState<Move>();
  const next = nextStatus(claim.status);
  const moves: Move[] = [];
  if (canCloseEarly(claim.status)) {
    moves.push({ title: 'Close early', status: 'closed', isEarly: true });
  }
  if (next) {
    moves.push({ title: 'Post update', status: claim.status });
    moves.push({ title: moveTitles[next] ?? next, status: next });
  }

  return (
    <>
      {moves.map((offered, place) => (
        <Button
          key={place}
          variant={offered === moves.at(-1) ? 'filled' : 'default'}
          onClick={() => setMove(offered)}
        >
          {offered.title}
        </Button>
      ))}
      {move && <UpdateDialog claim={claim} move={move} onClose={() => setMove(undefined)} />}
    </>
  );
}
