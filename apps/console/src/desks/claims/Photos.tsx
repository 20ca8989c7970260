import { Button, Group, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { ChevronLeft, ChevronRight, Download } from 'lucide-react';
import { downloadFile, useAction, useUrlState, type Schemas } from '../../services';
import { Dialog, Panel, PrivateImage, ProblemAlert } from '../../ui';

export function Photos({
  photos,
  claimNumber,
}: {
  photos: Schemas['ClaimPhoto'][];
  claimNumber: string;
}) {
  const [shown, setShown] = useUrlState('photo');
  const place = Number(shown) - 1;
  const photo = photos[place];
  const show = (next: number) => setShown(String(((next + photos.length) % photos.length) + 1));
  const saving = useAction((url: string) => downloadFile(url, `${claimNumber}-${shown}.jpg`));

  return (
    <Panel title="Photos">
      {photos.length === 0 && (
        <Text c="dimmed">None yet. The reporter can add up to ten in the app.</Text>
      )}
      {photos.length > 0 && (
        <SimpleGrid cols={{ base: 3, sm: 5 }} spacing="xs">
          {photos.map(({ id, thumbnailUrl }, index) => (
            <UnstyledButton key={id} onClick={() => show(index)}>
              <PrivateImage url={thumbnailUrl} alt={`Photo ${index + 1}`} h={84} radius="sm" />
            </UnstyledButton>
          ))}
        </SimpleGrid>
      )}
      {photo && (
        <Dialog
          size="70rem"
          title={`Photo ${shown} of ${photos.length}`}
          onClose={() => setShown('')}
          onKeyDown={getHotkeyHandler([
            ['ArrowLeft', () => show(place - 1)],
            ['ArrowRight', () => show(place + 1)],
          ])}
        >
          <PrivateImage url={photo.url} alt={`Photo ${shown}, full size`} h="68vh" fit="contain" />
          <ProblemAlert error={saving.error} />
          <Group justify="center" gap="xs" mt="sm">
            <Button
              variant="default"
              leftSection={<ChevronLeft size={16} />}
              onClick={() => show(place - 1)}
            >
              Previous
            </Button>
            <Button
              variant="default"
              leftSection={<Download size={16} />}
              onClick={() => saving.mutate(photo.url)}
            >
              Download
            </Button>
            <Button
              variant="default"
              rightSection={<ChevronRight size={16} />}
              onClick={() => show(place + 1)}
            >
              Next
            </Button>
          </Group>
        </Dialog>
      )}
    </Panel>
  );
}
