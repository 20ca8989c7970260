import type { Schemas } from '@insurance/api-client';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useFormat } from '../../services/i18n';
import { useRefusalOf, type ItemOf } from '../../services/outbox';
import { Badge, Inline, makeStyles, Notice, radius, space, Stack, Text } from '../../ui';
import { ParkedActions } from './ParkedActions';
import { useT } from './strings';

interface BubbleProps {
  /** None for the user's own. */
  author?: string;
  body: string;
  at: string;
  mark?: ReactNode;
}

function Bubble({ author, body, at, mark }: BubbleProps) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Stack gap="xs" style={[styles.bubble, author === undefined ? styles.ours : styles.theirs]}>
      <Inline wrap spread gap="sm">
        <Text variant="label">{author ?? t('messages.you')}</Text>
        {mark}
      </Inline>
      <Text selectable>{body}</Text>
      <Text variant="caption" color="inkMuted">
        {format.instant(at)}
      </Text>
    </Stack>
  );
}

export function SentMessage({
  message,
  isNew,
}: {
  message: Schemas['ClaimMessage'];
  isNew: boolean;
}) {
  const t = useT();
  return (
    <Bubble
      author={message.fromHandler ? message.authorName : undefined}
      body={message.body}
      at={message.sentAt}
      mark={isNew && <Badge tone="success" icon={MessageSquare} label={t('messages.new')} />}
    />
  );
}

export function UnsentMessage({ item, onEdit }: { item: ItemOf<'message'>; onEdit?: () => void }) {
  const t = useT();
  const refusal = useRefusalOf(item);
  const mark = !item.parked && <Badge tone="warning" icon={Clock} label={t('pending')} />;
  return (
    <>
      <Bubble body={item.body.body} at={item.queuedAt} mark={mark} />
      {item.parked && (
        <Notice tone="danger" title={t('notSent')} message={refusal}>
          <ParkedActions item={item} onEdit={onEdit} />
        </Notice>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    maxWidth: '88%',
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.plate,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.badge,
    backgroundColor: colors.surface,
  },
  ours: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.accentSoft,
  },
}));
