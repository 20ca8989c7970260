import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useDeployment } from '../../services/deployment';
import type { ItemOf } from '../../services/outbox';
import {
  Button,
  ConsoleLink,
  DemoHint,
  Notice,
  QueryView,
  Screen,
  Section,
  useReducedMotion,
} from '../../ui';
import { PushOffer } from '../notifications';
import { ClaimSign, Handler, NextStep } from './ClaimStanding';
import { Composer } from './Composer';
import type { Lane } from './lane';
import { Messages } from './Messages';
import { Photos } from './Photos';
import { Progress } from './Progress';
import { claimQuery, type Followed } from './queries';
import { RemoveFromDevice } from './RemoveFromDevice';
import { ReportFacts } from './ReportFacts';
import { useT } from './strings';
import { useNewMessages } from './use-new-messages';

/** Leaves time for the answer, within the five seconds in which a handler's update must show. */
const POLL_EVERY_MS = 3000;

export function FollowedClaim({ followed, lane }: { followed: Followed; lane: Lane }) {
  const t = useT();
  const { demo } = useDeployment();
  const inFront = useIsFocused();
  const animated = !useReducedMotion();
  const query = useQuery({
    ...claimQuery(followed),
    staleTime: 0,
    refetchInterval: inFront && POLL_EVERY_MS,
  });
  const newIds = useNewMessages(followed, query.data, inFront);
  const [writing, setWriting] = useState<{ refused?: ItemOf<'message'> } | null>(null);
  const scroll = useRef<ScrollView>(null);
  const messages = useRef<View>(null);
  const top = useRef<View>(null);

  function showMessages() {
    top.current?.measureInWindow((_x, topY) =>
      messages.current?.measureInWindow((_left, y) =>
        scroll.current?.scrollTo({ y: y - topY, animated }),
      ),
    );
  }

  return (
    <Screen
      scrollRef={scroll}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button icon={MessageSquare} label={t('messages.write')} onPress={() => setWriting({})} />
        )
      }
    >
      <View ref={top} collapsable={false} style={{ position: 'absolute', top: 0 }} />
      <QueryView query={query}>
        {(claim) => (
          <>
            {claim.status === 'reported' && <Notice tone="success" title={t('received')} />}
            <ClaimSign claim={claim} />
            {newIds.length > 0 && (
              <Button
                kind="secondary"
                icon={MessageSquare}
                label={t('unread', { count: newIds.length })}
                onPress={showMessages}
              />
            )}
            <NextStep claim={claim} />
            {claim.status !== 'closed' && <PushOffer />}
            <Progress claim={claim} />
            {demo && claim.status !== 'closed' && (
              <DemoHint message={t('demo')}>
                <ConsoleLink page={`claims/${claim.id}`} label={t('demoLink')} />
              </DemoHint>
            )}
            <Handler claim={claim} />
            <View ref={messages} collapsable={false}>
              <Messages
                messages={claim.messages}
                newIds={newIds}
                lane={lane}
                onEdit={(refused) => setWriting({ refused })}
              />
            </View>
            <Photos lane={lane} arrived={{ photos: claim.photos, caller: followed.caller }} />
            <Section title={t('facts.title')}>
              <ReportFacts report={claim} />
            </Section>
            {followed.filed?.token && lane.unsent.length === 0 ? (
              <RemoveFromDevice filed={followed.filed} />
            ) : null}
          </>
        )}
      </QueryView>
      {writing && (
        <Composer
          lane={lane}
          refused={writing.refused}
          latest={query.data?.messages.at(-1)}
          onQueued={showMessages}
          onClose={() => setWriting(null)}
        />
      )}
    </Screen>
  );
}
