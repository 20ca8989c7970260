import { zodResolver } from '@hookform/resolvers/zod';
import {
  feedbackFields,
  feedbackTopics,
  LONGEST_COMMENT,
  ratings,
} from '@insurance/domain/feedback';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { randomId } from '../../platform/random';
import { useSubmit } from '../../services/forms';
import type { ScreenProps } from '../../services/navigation';
import { outbox, useOutbox, useRefusalOf, type ItemOf } from '../../services/outbox';
import { useAccountId } from '../../services/session';
import { Button, ErrorNotice, Inline, Notice, Outcome, Screen, Text } from '../../ui';
import { FormChoice, FormText } from '../../ui/form';
import { useT } from './strings';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  const t = useT();
  const accountId = useAccountId();
  const unsent = useOutbox(accountId).items.filter((item) => item.kind === 'feedback');
  const [id, setId] = useState(randomId);
  const form = useForm({
    resolver: zodResolver(feedbackFields),
    defaultValues: { topic: '', comment: '' },
  });
  const { control } = form;
  const comment = useWatch({ control, name: 'comment' }) ?? '';
  const queued = unsent.find((item) => item.id === id);

  const { submit, busy, error, sent, reset } = useSubmit(form, (body) =>
    queued
      ? outbox.revise(id, body)
      : outbox.add({ kind: 'feedback', id, lane: id, accountId, body }),
  );

  function edit(item: ItemOf<'feedback'>) {
    setId(item.id);
    form.reset(item.body);
    reset();
  }

  if (sent && !queued?.parked) {
    return (
      <Screen footer={<Button label={t('done')} onPress={() => navigation.popTo('Dashboard')} />}>
        {queued ? (
          <Outcome tone="warning" icon={Clock} title={t('pending')} message={t('pendingHelp')} />
        ) : (
          <Outcome tone="success" icon={Check} title={t('thanks')} message={t('sent')} />
        )}
      </Screen>
    );
  }

  return (
    <Screen footer={<Button label={t('send')} busy={busy} onPress={submit} />}>
      {unsent.map((item) => (
        <Unsent key={item.id} item={item} onEdit={() => edit(item)} onDiscard={reset} />
      ))}
      <ErrorNotice error={error} />
      <FormChoice
        segmented
        control={control}
        name="rating"
        label={t('rating')}
        hint={t('ratingHint')}
        options={ratings.map((rating) => ({
          value: rating,
          label: String(rating),
          'aria-label': t('outOfFive', { rating }),
        }))}
      />
      <FormChoice
        segmented
        control={control}
        name="topic"
        label={t('topic')}
        options={feedbackTopics.map((topic) => ({ value: topic, label: t(`topics.${topic}`) }))}
      />
      <FormText
        multiline
        control={control}
        name="comment"
        label={t('comment')}
        hint={t('counter', { used: comment.length, most: LONGEST_COMMENT })}
        maxLength={LONGEST_COMMENT}
      />
    </Screen>
  );
}

interface UnsentProps {
  item: ItemOf<'feedback'>;
  onEdit: () => void;
  onDiscard: () => void;
}

function Unsent({ item, onEdit, onDiscard }: UnsentProps) {
  const t = useT();
  const refusal = useRefusalOf(item);
  const words = (
    <Text numberOfLines={3}>
      {item.body.comment || t('outOfFive', { rating: item.body.rating })}
    </Text>
  );

  if (!item.parked) {
    return (
      <Notice quiet tone="warning" icon={Clock} title={t('pending')} message={t('pendingHelp')}>
        {words}
      </Notice>
    );
  }

  function discard() {
    onDiscard();
    void outbox.discard(item);
  }

  return (
    <Notice tone="danger" title={t('notSent')} message={refusal}>
      {words}
      <Inline wrap gap="sm">
        <Button compact kind="secondary" label={t('edit')} onPress={onEdit} />
        <Button compact kind="danger" label={t('discard')} onPress={discard} />
      </Inline>
    </Notice>
  );
}
