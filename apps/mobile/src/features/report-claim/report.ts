/** The report that a finished draft makes. */
import type { Scene } from '@insurance/domain/claim-fields';
import { describeWhereabouts } from '@insurance/domain/location';
import type { ReportBody } from '../../services/outbox';
import { sceneDetails, tidyScene } from '../accident-help';
import { usesSceneNotes, type Draft } from './draft';

function sceneOf(draft: Draft): Scene {
  const scene = usesSceneNotes(draft) ? sceneDetails.get() : draft.scene;
  const { policeReportNumber, policeDepartment } = scene;
  return draft.policyType === 'auto' ? tidyScene(scene) : { policeReportNumber, policeDepartment };
}

/** `near` is the town at the draft's position, where the API could be asked. */
export function reportOf(
  draft: Draft,
  isGuest: boolean,
  near?: { city: string; state: string },
): ReportBody {
  const { policyNumber, lossAt, where, vehicleText, description, reporterName, reporterPhone } =
    draft;
  return {
    policyNumber,
    lossAt,
    locationText: (near ? `${near.city}, ${near.state}: ` : '') + describeWhereabouts(where),
    lat: where.position?.lat,
    lng: where.position?.lng,
    lossType: draft.lossType ?? 'other',
    vehicleId: draft.vehicleId || undefined,
    vehicleText,
    description,
    injuries: draft.injuries === true,
    scene: sceneOf(draft),
    ...(isGuest && { reporterName, reporterPhone, reporterRole: draft.reporterRole ?? 'other' }),
  };
}
