/** The wizard's answers, which are kept on the device at every change. */
import type { LossType, ReporterRole } from '@insurance/domain/claim';
import type { Scene } from '@insurance/domain/claim-fields';
import { nowhere, type Whereabouts } from '@insurance/domain/location';
import type { PolicyType } from '@insurance/domain/policy';
import type { StateCode } from '@insurance/domain/states';
import { removePhoto } from '../../platform/photo-files';
import { randomId } from '../../platform/random';
import { outbox, type ItemOf } from '../../services/outbox';
import { onSignOut } from '../../services/session';
import { storedFor } from '../../services/storage';

export const steps = ['policy', 'when', 'what', 'review'] as const;
export type Step = (typeof steps)[number];

export interface Draft {
  /** Becomes the report's idempotency key, so that one draft can never be filed twice. */
  id: string;
  step: Step;
  policyNumber: string;
  policyType: PolicyType;
  reporterRole: ReporterRole | null;
  reporterName: string;
  reporterPhone: string;
  /** Empty until its step is first reached, when it starts as that moment. */
  lossAt: string;
  where: Whereabouts;
  /** Asked only where the API cannot place `where`. It chooses the fraud warning. */
  stateOfLoss: StateCode | null;
  lossType: LossType | null;
  /** Null until chosen, and empty for a vehicle that is not on the policy. */
  vehicleId: string | null;
  vehicleText: string;
  description: string;
  injuries: boolean | null;
  /** A property loss's police report, or all that a refused report said. See `usesSceneNotes`. */
  scene: Scene;
  photoIds: string[];
}

const newDraft = (): Draft => ({
  id: randomId(),
  step: 'policy',
  policyNumber: '',
  policyType: 'auto',
  reporterRole: null,
  reporterName: '',
  reporterPhone: '',
  lossAt: '',
  where: nowhere,
  stateOfLoss: null,
  lossType: null,
  vehicleId: null,
  vehicleText: '',
  description: '',
  injuries: null,
  scene: {},
  photoIds: [],
});

/** `reportId` names a refused report that is being corrected. */
export const savedDraft = (accountId: string | null, reportId = 'new') =>
  storedFor<Draft | null>(accountId, `claim-draft/${reportId}`, null);

export const removePhotosOf = (draft: Draft | null) =>
  Promise.all(draft?.photoIds.map(removePhoto) ?? []);

onSignOut({ wipe: (accountId) => removePhotosOf(savedDraft(accountId).get()) });

/** A new auto report edits Accident Help's own notes, so that a witness added in either place is sent. */
export const usesSceneNotes = ({ policyType, scene }: Pick<Draft, 'policyType' | 'scene'>) =>
  policyType === 'auto' && !scene.otherParties;

/** A refused report, back in the wizard. Its photos stay in the outbox. */
function draftOf({ id, body }: ItemOf<'report'>): Draft {
  const { lat, lng, locationText, writtenAt: _writtenAt, ...answers } = body;
  // Undoes `describeWhereabouts`, which puts the landmark in brackets after the place.
  const [, place = '', landmark = ''] = /^(.*?)(?: \((.*)\))?$/s.exec(locationText) ?? [];
  const position =
    typeof lat === 'number' && typeof lng === 'number' ? { lat, lng, accuracyM: null } : null;
  return {
    ...newDraft(),
    ...answers,
    id,
    // A report does not name its kind of policy, but only an auto report lists other parties.
    policyType: body.scene?.otherParties ? 'auto' : 'home',
    where: { position, address: position ? '' : place, landmark },
  };
}

export function firstDraft(saved: Draft | null, refused?: ItemOf<'report'>): Draft {
  if (refused) return saved ?? draftOf(refused);
  // The app may have been killed between queueing a report and clearing its draft.
  return saved && !outbox.knows(saved.id) ? saved : newDraft();
}
