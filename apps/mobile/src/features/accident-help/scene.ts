/** What was ticked and written down at the scene. It stays on the device until a report takes it. */
import { stored } from '../../services/storage';

export const checklistItems = ['safety', 'injuries', 'exchange', 'photos'] as const;

export const checklist = stored<Partial<Record<(typeof checklistItems)[number], boolean>>>(
  'accident-checklist',
  {},
);

export const noDetails = {
  name: '',
  phone: '',
  plate: '',
  insurer: '',
  policyNumber: '',
  witnesses: '',
  policeReportNumber: '',
};

export type SceneDetails = typeof noDetails;

export const sceneDetails = stored('accident-details', noDetails);

export const hasDetails = (details: SceneDetails) =>
  Object.values(details).some((value) => value.trim() !== '');

export const clearScene = () => Promise.all([checklist.clear(), sceneDetails.clear()]);
