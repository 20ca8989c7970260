import { Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api, unwrap, type Schemas } from '../../services';
import { LanguageMark, Loaded, Page, showInstant, showName } from '../../ui';
import { ClaimActions } from './ClaimActions';
import { Conversation } from './Conversation';
import { HandlerPanel } from './HandlerPanel';
import { ClaimStatusMark, Flags } from './marks';
import { Photos } from './Photos';
import { PolicyPanel } from './PolicyPanel';
import { ReportPanel, ReporterPanel } from './ReportPanel';

const POLL_MS = 3000;

function ClaimFile({ claim }: { claim: Schemas['StaffClaim'] }) {
  return (
    <Page
      title={`Claim ${claim.number}`}
      back={{ to: '/claims', label: 'Queue' }}
      about={`${showName(claim.lossType)}, reported ${showInstant(claim.createdAt)}`}
      badges={
        <>
          <ClaimStatusMark {...claim} />
          <Flags claim={claim} />
          <LanguageMark language={claim.language} />
        </>
      }
      actions={<ClaimActions claim={claim} />}
    >
      <div className="columns">
        <Stack flex="5 1 28rem">
          <ReportPanel claim={claim} />
          <Photos photos={claim.photos} claimNumber={claim.number} />
          <Conversation claim={claim} />
        </Stack>
        <Stack flex="3 1 18rem">
          <HandlerPanel claim={claim} />
          <ReporterPanel claim={claim} />
          <PolicyPanel claim={claim} />
        </Stack>
      </div>
    </Page>
  );
}

export function ClaimPage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['claim', id],
    queryFn: () => unwrap(api.GET('/staff/claims/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) => (state.data ? POLL_MS : false),
  });
  return <Loaded query={query}>{(claim) => <ClaimFile key={claim.id} claim={claim} />}</Loaded>;
}
