import { zodResolver } from '@hookform/resolvers/zod';
import type { Schemas } from '@insurance/api-client';
import { LONGEST_MESSAGE } from '@insurance/domain/claim';
import { messageFields } from '@insurance/domain/claim-fields';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { randomId } from '../../platform/random';
import { useDraft, useSubmit } from '../../services/forms';
import { outbox, type ItemOf } from '../../services/outbox';
import { storedFor } from '../../services/storage';
import { Button, ErrorNotice, Sheet, Text } from '../../ui';
import { FormText } from '../../ui/form';
import type { Lane } from './lane';
import { useT } from './strings';

interface Props {
  lane: Lane;
  /** A message to correct, in place of a new one. */
  refused?: ItemOf<'message'>;
  /** The sheet covers the conversation, so it repeats a message that is being answered. */
  latest?: Schemas['ClaimMessage'];
  onQueued: () => void;
  onClose: () => void;
}

export function Composer({ lane, refused, latest, onQueued, onClose }: Props) {
  const t = useT();
  const [id] = useState(randomId);
  const draft = storedFor(
    lane.accountId,
    `message-draft/${refused?.id ?? lane.id}`,
    refused?.body ?? { body: '' },
  );
  const form = useForm({ resolver: zodResolver(messageFields), defaultValues: draft.get() });
  useDraft(form, draft);

  const { submit, busy, error } = useSubmit(form, async (body) => {
    if (refused) await outbox.revise(refused.id, body);
    else await outbox.add({ kind: 'message', id, accountId: lane.accountId, lane: lane.id, body });
    // Left open, the sheet could send other words under this key, and the API would refuse them.
    await draft.clear().catch(() => {});
    onClose();
    onQueued();
  });

  return (
    <Sheet
      visible
      title={t('messages.write')}
      onClose={onClose}
      footer={<Button label={t('messages.send')} busy={busy} onPress={submit} />}
    >
      {latest?.fromHandler && (
        <Text variant="caption" color="inkMuted" numberOfLines={3}>
          <Text variant="label">{latest.authorName}:</Text> {latest.body}
        </Text>
      )}
      <ErrorNotice error={error} />
      <FormText
        autoFocus
        multiline
        control={form.control}
        name="body"
        label={t('messages.field')}
        maxLength={LONGEST_MESSAGE}
      />
    </Sheet>
  );
}
