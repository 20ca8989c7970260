import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, IconButton, Inline, Sheet, space, Tappable, useCramped } from '../../ui';
import { Picture, type Photo } from './Picture';
import { useT } from './strings';
import { ZoomablePicture } from './ZoomablePicture';

interface Props {
  photos: Photo[];
  onRemove?: (id: string) => void;
}

/** Thumbnails, each of which opens the viewer. */
export function PhotoGrid({ photos, onRemove }: Props) {
  const t = useT();
  // A third of the width leaves no room for the badge.
  const cramped = useCramped();
  const [opened, setOpened] = useState(-1);
  const photo = photos[opened];
  const nameOf = (index: number) => t('photo', { number: index + 1, total: photos.length });
  const turn = (by: number) => setOpened((opened + by + photos.length) % photos.length);

  function remove(id: string) {
    setOpened(-1);
    onRemove?.(id);
  }

  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map((each, index) => (
        <Tappable
          key={each.id}
          aria-label={each.pending ? `${nameOf(index)}, ${t('pending')}` : nameOf(index)}
          onPress={() => setOpened(index)}
          style={[styles.cell, cramped && styles.wide]}
        >
          <Picture photo={each} />
          {each.pending && (
            <View style={styles.mark}>
              <Badge tone="warning" icon={Clock} label={t('pending')} />
            </View>
          )}
        </Tappable>
      ))}
      {photo && (
        <Sheet
          visible
          fill
          title={nameOf(opened)}
          onClose={() => setOpened(-1)}
          footer={
            <Inline spread style={styles.controls}>
              <IconButton
                icon={ChevronLeft}
                label={t('previous')}
                disabled={photos.length < 2}
                onPress={() => turn(-1)}
              />
              {onRemove && (
                <Button
                  compact
                  kind="danger"
                  label={t('remove')}
                  onPress={() => remove(photo.id)}
                />
              )}
              <IconButton
                icon={ChevronRight}
                label={t('next')}
                disabled={photos.length < 2}
                onPress={() => turn(1)}
              />
            </Inline>
          }
        >
          <ZoomablePicture key={photo.id} photo={photo} alt={nameOf(opened)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  wide: { width: '100%', aspectRatio: 3 / 2 },
  controls: { paddingTop: space.sm },
  mark: { position: 'absolute', left: space.sm, right: 0, bottom: space.sm },
});
