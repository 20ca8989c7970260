import { useRef, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { focusScreenTitle } from '../../platform/screen-focus';
import { useDraft, useSubmit } from '../../services/forms';
import { useAppNavigation } from '../../services/navigation';
import type { ItemOf } from '../../services/outbox';
import {
  Arriving,
  Button,
  ErrorNotice,
  Inline,
  Notice,
  Screen,
  Stack,
  Steps,
  Text,
  useConfirm,
  useCramped,
} from '../../ui';
import { useLocalityNear } from '../location';
import { firstDraft, removePhotosOf, savedDraft, steps, type Draft } from './draft';
import { PolicyStep } from './PolicyStep';
import { correctReport, queueReport } from './queue-report';
import { reportOf } from './report';
import { ReviewStep } from './ReviewStep';
import { checkStep } from './step-rules';
import { useT } from './strings';
import { WhatStep } from './WhatStep';
import { WhenStep } from './WhenStep';

interface Props {
  accountId: string | null;
  /** A report to correct, in place of a new one. */
  refused?: ItemOf<'report'>;
  onStartOver: () => void;
}

export function Wizard({ accountId, refused, onStartOver }: Props) {
  const t = useT();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const cramped = useCramped();
  const scroll = useRef<ScrollView>(null);
  const isGuest = accountId === null;
  const saved = savedDraft(accountId, refused?.id);
  const [first] = useState(() => firstDraft(saved.get(), refused));
  const [isResumed, setResumed] = useState(!refused && first.lossAt !== '');

  const form = useForm<Draft>({ resolver: checkStep(isGuest), defaultValues: first });
  useDraft(form, saved);
  const [step, fix] = useWatch({ control: form.control, name: ['step', 'where.position'] });
  const near = useLocalityNear(fix);
  const report = (draft: Draft) => reportOf(draft, isGuest, near);
  const { errors } = useFormState({ control: form.control });
  const position = steps.indexOf(step);

  function move(by: number) {
    form.clearErrors();
    if (!form.getValues('lossAt')) form.setValue('lossAt', new Date().toISOString());
    form.setValue('step', steps[position + by] ?? step);
    setResumed(false);
    scroll.current?.scrollTo({ y: 0, animated: false });
    focusScreenTitle();
  }

  const { submit, busy, error } = useSubmit(form, async (draft) => {
    if (refused) await correctReport(draft, report(draft));
    else await queueReport(draft, report(draft), accountId);
    await saved.clear();
    navigation.replace('Claim', { claimId: draft.id });
  });

  async function startOver() {
    const question = {
      title: t('startOverTitle'),
      message: t('startOverMessage'),
      confirmLabel: t('startOver'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await saved.clear();
    await removePhotosOf(form.getValues());
    onStartOver();
  }

  const Actions = cramped ? Stack : Inline;
  const footer = (
    <>
      {/* The answer at fault may be scrolled out of sight. */}
      {Object.keys(errors).length > 0 && (
        <Text variant="label" color="danger" center>
          {t('checkAnswers')}
        </Text>
      )}
      <ErrorNotice error={error} />
      <Actions gap="sm">
        {position > 0 && (
          <Button
            kind="secondary"
            label={t('back')}
            aria-label={t('backAStep')}
            onPress={() => move(-1)}
          />
        )}
        <Stack grow={!cramped}>
          {step === 'review' ? (
            <Button label={t('submit')} busy={busy} onPress={submit} />
          ) : (
            <Button label={t('next')} onPress={() => form.handleSubmit(() => move(1))()} />
          )}
        </Stack>
      </Actions>
    </>
  );

  return (
    <Screen scrollRef={scroll} footer={footer}>
      {isResumed && (
        <Notice message={t('resumed')}>
          <Button compact kind="secondary" label={t('startOver')} onPress={startOver} />
        </Notice>
      )}
      <Steps current={position + 1} total={steps.length} title={t(`steps.${step}`)} />
      <Arriving key={step}>
        {step === 'policy' && <PolicyStep form={form} isGuest={isGuest} />}
        {step === 'when' && <WhenStep form={form} />}
        {step === 'what' && <WhatStep form={form} />}
        {step === 'review' && <ReviewStep form={form} report={report} withPhotos={!refused} />}
      </Arriving>
    </Screen>
  );
}
