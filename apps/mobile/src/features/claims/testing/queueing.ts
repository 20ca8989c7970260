/** Puts things in the outbox as the screens would. */
import { openPicker } from 'react-native-image-crop-picker';
import { pickPhotos } from '../../../platform/photo-picker';
import { randomId } from '../../../platform/random';
import { outbox } from '../../../services/outbox';
import { firstDraft, savedDraft } from '../../report-claim/draft';
import { files } from './file-system';

export async function report(accountId: string | null = null, description = 'Rear-ended') {
  const id = randomId();
  const lossAt = new Date().toISOString();
  const body = {
    policyNumber: 'PA-1',
    lossAt,
    lossType: 'collision',
    locationText: 'Hartford',
    description,
    injuries: false,
  };
  await outbox.add({ kind: 'report', id, lane: id, accountId, body });
  return id;
}

export const message = (lane: string, body: string, accountId: string | null = null) =>
  outbox.add({ kind: 'message', id: randomId(), lane, accountId, body: { body } });

export function pickerGives(count: number) {
  const images = Array.from({ length: count }, (_, index) => ({
    path: `/tmp/picked-${index}.jpg`,
  }));
  for (const { path } of images) {
    files.set(`file://${path}`, new TextEncoder().encode(`bytes of ${path}`));
  }
  openPicker.mockResolvedValueOnce(images);
}

export async function photos(lane: string, count: number) {
  pickerGives(count);
  const { ids } = await pickPhotos('library', count);
  await outbox.add(...ids.map((id) => ({ kind: 'photo', id, lane, accountId: null, body: null })));
}

/** A guest's draft, saved at the wizard's last step. */
export async function draftInReview() {
  const answers = { lossAt: new Date().toISOString(), description: 'Hail on the hood' };
  const draft = { ...firstDraft(null), ...answers, step: 'review' };
  await savedDraft(null).set(draft);
  return draft;
}
