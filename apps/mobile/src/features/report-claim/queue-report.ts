import { outbox, type ReportBody } from '../../services/outbox';
import { clearScene } from '../accident-help';
import { usesSceneNotes, type Draft } from './draft';

const writtenNow = (report: ReportBody) => ({ ...report, writtenAt: new Date().toISOString() });

/** Puts a new report in the outbox with its photos. Submitting its draft again adds nothing. */
export async function queueReport(draft: Draft, report: ReportBody, accountId: string | null) {
  const { id, photoIds } = draft;
  const place = { accountId, lane: id };

  // A second report under the same key would be refused, and hold up the claim's messages.
  await outbox.load();
  if (!outbox.knows(id)) {
    await outbox.add(
      { kind: 'report', id, body: writtenNow(report), ...place },
      ...photoIds.map((photoId) => ({ kind: 'photo', id: photoId, body: null, ...place }) as const),
    );
  }
  if (usesSceneNotes(draft)) await clearScene();
}

/** A refused report keeps its place, with its photos and messages behind it. */
export const correctReport = ({ id }: Draft, report: ReportBody) =>
  outbox.revise(id, writtenNow(report));
