import { useState } from 'react';
import type { ItemOf } from '../../services/outbox';
import { Button, Section, Stack, Text } from '../../ui';
import { notAmong, type Lane } from './lane';
import { SentMessage, UnsentMessage } from './MessageBubbles';
import type { ClaimDetail } from './queries';
import { useT } from './strings';

const SHOWN_AT_FIRST = 3;
const MORE_AT_A_TAP = 10;

interface Props {
  messages: ClaimDetail['messages'];
  newIds: string[];
  lane: Lane;
  onEdit: (refused: ItemOf<'message'>) => void;
}

/** How many of the oldest are folded away. An unread one never is. */
function hiddenAtFirst(messages: Props['messages']): number {
  const older = Math.max(0, messages.length - SHOWN_AT_FIRST);
  const firstUnread = messages.findIndex(({ unread }) => unread);
  return firstUnread < 0 ? older : Math.min(older, firstUnread);
}

export function Messages({ messages, newIds, lane, onEdit }: Props) {
  const t = useT();
  const [hidden, setHidden] = useState(() => hiddenAtFirst(messages));
  const unsent = notAmong(
    messages,
    lane.unsent.filter((item) => item.kind === 'message'),
  );

  return (
    <Section title={t('messages.title')}>
      {messages.length + unsent.length === 0 && <Text color="inkMuted">{t('messages.none')}</Text>}
      {hidden > 0 && (
        <Button
          kind="plain"
          label={t('messages.earlier')}
          onPress={() => setHidden(Math.max(0, hidden - MORE_AT_A_TAP))}
        />
      )}
      <Stack role="log" aria-label={t('messages.title')}>
        {messages.slice(hidden).map((message) => (
          <SentMessage key={message.id} message={message} isNew={newIds.includes(message.id)} />
        ))}
        {unsent.map((item) => (
          <UnsentMessage key={item.id} item={item} onEdit={() => onEdit(item)} />
        ))}
      </Stack>
    </Section>
  );
}
