import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { signOutNotices, type SignOutNotices } from '../../services/session';
import { Button, Notice, Sheet, Text, Toggle } from '../../ui';
import { signOut } from './sign-out';
import { useT } from './strings';

export function SignOutButton({ accountId, plain }: { accountId: string; plain?: boolean }) {
  const t = useT();
  const [notices, setNotices] = useState<SignOutNotices>();
  const [keep, setKeep] = useState(true);
  const close = () => setNotices(undefined);

  return (
    <>
      <Button
        kind={plain ? 'plain' : 'secondary'}
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => void signOutNotices(accountId).then(setNotices)}
      />
      {notices && (
        <Sheet
          visible
          title={t('signOut.title')}
          onClose={close}
          footer={
            <>
              <Button
                kind={notices.warnings.length > 0 ? 'danger' : 'primary'}
                label={t('signOut.action')}
                onPress={() => void signOut(keep && notices.offers.length > 0)}
              />
              <Button kind="plain" label={t('signOut.stay')} onPress={close} />
            </>
          }
        >
          {notices.warnings.map((warning) => (
            <Notice key={warning} tone="warning" message={warning} />
          ))}
          <Text>{t('signOut.body')}</Text>
          {notices.offers.map((offer) => (
            <Toggle key={offer} label={offer} value={keep} onChange={setKeep} />
          ))}
        </Sheet>
      )}
    </>
  );
}
