import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoUri } from '../../platform/photo-files';
import { absoluteUrl, headersFor, type Caller } from '../../services/api';
import { Icon, makeStyles, radius } from '../../ui';

/** With no `at`, it is the device's own copy. */
export interface Photo {
  id: string;
  at?: { caller: Caller; url: string; thumbnailUrl: string };
  pending?: boolean;
}

async function sourceOf({ id, at }: Photo, full: boolean) {
  if (!at) return { uri: await photoUri(id) };
  return {
    uri: absoluteUrl(full ? at.url : at.thumbnailUrl),
    headers: await headersFor(at.caller),
  };
}

interface Props {
  photo: Photo;
  /** Empty where the button around it has the name. */
  alt?: string;
  /** The whole photo, and not a square cut from its thumbnail. */
  full?: boolean;
  /** Hears its width over its height, once it has loaded. */
  onAspect?: (aspect: number) => void;
}

/** It fills its parent. */
export function Picture({ photo, alt = '', full = false, onAspect }: Props) {
  const styles = useStyles();
  const {
    data: source,
    dataUpdatedAt,
    isError,
  } = useQuery({
    queryKey: ['photo-source', photo.id, full],
    queryFn: () => sourceOf(photo, full),
    gcTime: 0,
  });
  // A reconnect asks for the source again, which gives a failed picture another try.
  const [failedAt, setFailedAt] = useState<number>();

  return (
    <View style={[styles.frame, !full && styles.thumbnail]}>
      {isError || failedAt === dataUpdatedAt ? (
        <Icon as={ImageOff} color="inkMuted" />
      ) : (
        source && (
          <Image
            source={source}
            accessibilityLabel={alt}
            contentFit={full ? 'contain' : 'cover'}
            // Decoded at the frame's size, it would blur when zoomed.
            allowDownscaling={!full}
            // Nothing of a claim may stay on disk after a sign-out.
            cachePolicy="memory"
            onLoad={({ source: { width, height } }) => onAspect?.(width / height)}
            onError={() => setFailedAt(dataUpdatedAt)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.line },
}));
