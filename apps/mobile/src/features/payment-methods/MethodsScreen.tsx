import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import type { ScreenProps } from '../../services/navigation';
import { Badge, Button, Inline, List, Outcome, QueryView, Row, Screen, Text } from '../../ui';
import { MethodSheet } from './MethodSheet';
import { useMethodWords } from './naming';
import { useSavedMethods, type SavedMethod } from './queries';
import { useT } from './strings';

export function MethodsScreen({ navigation }: ScreenProps<'PaymentMethods'>) {
  const t = useT();
  const query = useSavedMethods();
  const wordsOf = useMethodWords();
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('AddPaymentMethod')}
        />
      }
    >
      <QueryView
        query={query}
        empty={<Outcome icon={Wallet} title={t('none')} message={t('noneHelp')} />}
      >
        {(methods) => (
          <>
            <List>
              {methods.map((saved) => (
                <Row key={saved.id} {...wordsOf(saved)} onPress={() => setOpenId(saved.id)}>
                  <Badges {...saved} />
                </Row>
              ))}
            </List>
            <Text variant="caption" color="inkMuted">
              {t('whatWeKeep')}
            </Text>
          </>
        )}
      </QueryView>
      {open && <MethodSheet saved={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function Badges({ isDefault, expiryState, status }: SavedMethod) {
  const t = useT();
  return (
    <Inline wrap gap="xs">
      {isDefault && <Badge tone="success" label={t('badges.default')} />}
      {status === 'verifying' && <Badge tone="warning" label={t('badges.verify')} />}
      {expiryState === 'expiring' && <Badge tone="warning" label={t('badges.expiring')} />}
      {expiryState === 'expired' && <Badge tone="danger" label={t('badges.expired')} />}
    </Inline>
  );
}
