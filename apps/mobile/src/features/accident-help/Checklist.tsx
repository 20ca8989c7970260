import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Fragment, useState } from 'react';
import { useAppNavigation } from '../../services/navigation';
import { useStored } from '../../services/storage';
import { Button, Card, Checkbox, Divider, ErrorNotice, Section, useConfirm } from '../../ui';
import { checklist, checklistItems, clearScene, hasDetails, sceneDetails } from './scene';
import { useT } from './strings';

export function Checklist() {
  const t = useT();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const done = useStored(checklist);
  const isWritten = hasDetails(useStored(sceneDetails));
  const [error, setError] = useState<unknown>(null);

  async function reset() {
    const question = {
      title: t('checklist.resetTitle'),
      message: t('checklist.resetMessage'),
      confirmLabel: t('checklist.reset'),
      danger: true,
    };
    if (!isWritten || (await confirm(question))) await clearScene().catch(setError);
  }

  return (
    <Section title={t('checklist.title')}>
      <Card>
        {checklistItems.map((item, index) => (
          <Fragment key={item}>
            {index > 0 && <Divider />}
            <Checkbox
              label={t(`checklist.${item}`)}
              detail={t(`checklist.${item}Detail`)}
              value={done[item] ?? false}
              onChange={(value) => checklist.set({ ...done, [item]: value }).catch(setError)}
            />
            {item === 'exchange' && (
              <Button
                kind="secondary"
                icon={NotebookPen}
                label={t(isWritten ? 'details.edit' : 'details.open')}
                onPress={() => navigation.navigate('ExchangeDetails')}
              />
            )}
          </Fragment>
        ))}
      </Card>
      <ErrorNotice error={error} />
      {(isWritten || Object.values(done).includes(true)) && (
        <Button kind="plain" label={t('checklist.reset')} onPress={reset} />
      )}
    </Section>
  );
}
