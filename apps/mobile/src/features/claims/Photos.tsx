import { StyleSheet, View } from 'react-native';
import type { Caller } from '../../services/api';
import { outbox, useRefusalOf, type Item } from '../../services/outbox';
import { Inline, Notice, Section, Stack, Text } from '../../ui';
import { AddPhotos, PhotoGrid, Picture, type Photo } from '../claim-photos';
import { notAmong, type Lane } from './lane';
import { ParkedActions } from './ParkedActions';
import type { ClaimDetail } from './queries';
import { useT } from './strings';

interface Props {
  lane: Lane;
  /** None while the report itself is waiting. */
  arrived?: { photos: ClaimDetail['photos']; caller: Caller };
}

export function Photos({ lane: { id: lane, accountId, unsent }, arrived }: Props) {
  const t = useT();
  const onDevice = notAmong(
    arrived?.photos ?? [],
    unsent.filter((item) => item.kind === 'photo'),
  );
  const parked = onDevice.filter((item) => item.parked);
  const shown: Photo[] = [
    ...(arrived?.photos.map(({ id, url, thumbnailUrl }) => ({
      id,
      at: { caller: arrived.caller, url, thumbnailUrl },
    })) ?? []),
    ...onDevice.filter((item) => !item.parked).map(({ id }) => ({ id, pending: true })),
  ];
  const count = shown.length + parked.length;

  const queue = (ids: string[]) =>
    outbox.add(...ids.map((id) => ({ kind: 'photo', id, accountId, lane, body: null }) as const));

  return (
    <Section title={t('photos.title')}>
      {count === 0 && <Text color="inkMuted">{t('photos.none')}</Text>}
      <PhotoGrid photos={shown} />
      {parked.map((item) => (
        <ParkedPhoto key={item.id} item={item} />
      ))}
      <AddPhotos count={count} onAdd={queue} refusalHelp={t('photos.refusalHelp')} />
    </Section>
  );
}

export function ParkedPhoto({ item }: { item: Item }) {
  const t = useT();
  const refusal = useRefusalOf(item);
  return (
    <Notice tone="danger" title={t('photos.notUploaded')} message={refusal}>
      <Inline>
        <View style={styles.thumbnail}>
          <Picture photo={{ id: item.id }} />
        </View>
        <Stack grow>
          <ParkedActions item={item} />
        </Stack>
      </Inline>
    </Notice>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64 } });
