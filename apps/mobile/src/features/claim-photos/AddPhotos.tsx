import { MOST_PHOTOS } from '@insurance/domain/claim';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../platform/photo-picker';
import type { PhotoSource, Picked } from '../../platform/photo-picking';
import { Button, ErrorNotice, Inline, Notice } from '../../ui';
import { useT } from './strings';

interface Props {
  /** How many the claim has already. */
  count: number;
  onAdd: (ids: string[]) => unknown;
  /** What to do without the camera and the library. */
  refusalHelp: string;
}

export function AddPhotos({ count, onAdd, refusalHelp }: Props) {
  const t = useT();
  const room = MOST_PHOTOS - count;
  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(source: PhotoSource): Promise<Picked> {
      if (room <= 0) return { ids: [], tooMany: true };
      const picked = await pickPhotos(source, room);
      await onAdd(picked.ids);
      return picked;
    },
  });

  const button = (source: PhotoSource) => ({
    kind: 'secondary' as const,
    busy: isPending && variables === source,
    onPress: () => !isPending && mutate(source),
  });

  return (
    <>
      <ErrorNotice error={data?.tooMany && room <= 0 ? 'too_many_photos' : error} />
      {data?.refused && <Notice title={t('refusedTitle')} message={refusalHelp} />}
      <Inline wrap gap="sm">
        <View style={styles.half}>
          <Button icon={Camera} label={t('take')} {...button('camera')} />
        </View>
        <View style={styles.half}>
          <Button icon={Images} label={t('add')} {...button('library')} />
        </View>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, maxWidth: '100%' } });
