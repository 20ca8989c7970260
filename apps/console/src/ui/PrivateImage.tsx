import { Center, Image, Skeleton, type ImageProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ImageOff } from 'lucide-react';
import { useCallback } from 'react';
import { fetchFile } from '../services/api';

/** A picture whose address needs the Bearer token. */
export function PrivateImage({ url, alt, ...look }: { url: string; alt: string } & ImageProps) {
  const { data: blob, isError } = useQuery({
    queryKey: ['file', url],
    queryFn: () => fetchFile(url),
    meta: { isFile: true },
    staleTime: Infinity,
    refetchInterval: false,
  });
  const show = useCallback(
    (image: HTMLImageElement | null) => {
      if (!image || !blob) return;
      const source = URL.createObjectURL(blob);
      image.src = source;
      return () => URL.revokeObjectURL(source);
    },
    [blob],
  );

  if (blob) return <Image ref={show} alt={alt} {...look} />;
  if (!isError) return <Skeleton h={look.h} role="img" aria-label={alt} animate={false} />;
  return (
    <Center h={look.h} c="dimmed" role="img" aria-label={`${alt} could not be loaded`}>
      <ImageOff />
    </Center>
  );
}
