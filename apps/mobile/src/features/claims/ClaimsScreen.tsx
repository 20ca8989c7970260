import { useQueryClient } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ScreenProps } from '../../services/navigation';
import { useAccount } from '../../services/session';
import { Button, Notice, Outcome, QueryView, Screen, Section } from '../../ui';
import { ClaimRows } from './ClaimRows';
import { JoinOffers } from './JoinOffers';
import { useT } from './strings';
import { isOpen, useClaimList } from './use-claim-list';

export function ClaimsScreen({ navigation }: ScreenProps<'Claims'>) {
  const t = useT();
  const account = useAccount();
  const client = useQueryClient();
  const { listed, loading, more } = useClaimList();
  const open = listed.filter(isOpen);
  const closed = listed.filter((entry) => !isOpen(entry));

  return (
    <Screen
      onRefresh={() => client.invalidateQueries({ queryKey: ['claims'] })}
      footer={<Button label={t('report')} onPress={() => navigation.navigate('ReportClaim')} />}
    >
      {account && <JoinOffers accountId={account.id} />}
      <QueryView<unknown> query={loading}>
        {() =>
          open.length === 0 && (
            <Outcome icon={ClipboardCheck} title={t('noOpen')} message={t('noOpenHelp')} />
          )
        }
      </QueryView>
      {open.length > 0 && (
        <Section title={t('open')}>
          <ClaimRows listed={open} />
        </Section>
      )}
      {closed.length > 0 && (
        <Section title={t('closed')}>
          <ClaimRows listed={closed} />
        </Section>
      )}
      {more && (
        <Button
          kind="secondary"
          label={t('showOlder')}
          busy={more.isFetchingNextPage}
          onPress={() => more.fetchNextPage()}
        />
      )}
      {!account && (
        <Notice quiet message={t('guestHelp')}>
          <Button
            kind="secondary"
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Notice>
      )}
    </Screen>
  );
}
