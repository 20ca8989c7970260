import { glassDamages } from '@insurance/domain/service';
import { useOnline } from '../../services/online';
import { useAccount } from '../../services/session';
import { Button, ErrorNotice, Loading, OfflineNotice, Screen, Section } from '../../ui';
import { FormChoice } from '../../ui/form';
import { OpenRequests } from '../open-requests';
import { useOnFile, type OnFile } from './on-file';
import { RequestFields } from './RequestFields';
import { useT } from './strings';
import { useRequestForm } from './use-request-form';

export function GlassScreen() {
  const onFile = useOnFile();
  if (!onFile.isLoading) return <GlassForm onFile={onFile} />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}

function GlassForm({ onFile }: { onFile: OnFile }) {
  const t = useT();
  const online = useOnline();
  const signedIn = useAccount() !== null;
  const { form, submit, busy, error } = useRequestForm({ kind: 'glass' }, onFile);

  const options = glassDamages.map((damage) => ({
    value: damage,
    label: t(`glass.damages.${damage}`),
    detail: t(`glass.about.${damage}`),
  }));
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('glass.request')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <OpenRequests kind="glass" signedIn={signedIn} />
      {!online && !error && <OfflineNotice message={t('glass.offline')} />}
      <Section title={t('glass.what')}>
        <FormChoice
          hideLabel
          control={form.control}
          name="subtype"
          label={t('glass.what')}
          options={options}
        />
      </Section>
      <RequestFields kind="glass" form={form} onFile={onFile} />
    </Screen>
  );
}
