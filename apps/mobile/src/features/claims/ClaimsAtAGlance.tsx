import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useHeldByLock } from '../../services/outbox';
import { useAccount } from '../../services/session';
import { List, Notice, QueryView, Row, Section } from '../../ui';
import { ClaimRows } from './ClaimRows';
import { JoinOffers } from './JoinOffers';
import { useT } from './strings';
import { isOpen, useClaimList } from './use-claim-list';

/** For the dashboard. */
export function OpenClaims() {
  const t = useT();
  const account = useAccount();
  const { listed, loading } = useClaimList();
  const open = listed.filter(isOpen);

  return (
    <Section title={t('open')}>
      {account && <JoinOffers accountId={account.id} />}
      {open.length > 0 ? (
        <ClaimRows listed={open} />
      ) : (
        <QueryView<unknown> quiet query={loading}>
          {() => (
            <List>
              <Row icon={ClipboardCheck} title={t('noOpen')} />
            </List>
          )}
        </QueryView>
      )}
    </Section>
  );
}

/** For the guest home, which has no such section until something is reported. */
export function GuestClaims() {
  const t = useT();
  const { listed } = useClaimList({ asGuest: true });
  const held = useHeldByLock();

  return (
    <>
      {held ? <Notice tone="warning" message={held} /> : null}
      {listed.length > 0 && (
        <Section title={t('onThisDevice')}>
          <ClaimRows listed={listed} />
        </Section>
      )}
    </>
  );
}
