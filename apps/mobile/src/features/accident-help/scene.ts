/** What was ticked and written down at the scene. It stays on the device until a report takes it. */
import type { Scene } from '@insurance/domain/claim-fields';
import { stored } from '../../services/storage';

export const checklistItems = ['safety', 'injuries', 'exchange', 'photos'] as const;

export const checklist = stored<Partial<Record<(typeof checklistItems)[number], boolean>>>(
  'accident-checklist',
  {},
);

export const sceneDetails = stored<Scene>('accident-details', {});

const isFilledIn = (entry: Record<string, string | undefined>) =>
  Object.values(entry).some((value) => value?.trim());

/** Leaves out the drivers and witnesses that were added and never filled in. */
export function tidyScene({ otherParties = [], witnesses = [], ...police }: Scene) {
  return {
    ...police,
    otherParties: otherParties.filter(isFilledIn),
    witnesses: witnesses.filter(isFilledIn),
  };
}

export function hasDetails({ otherParties = [], witnesses = [], ...police }: Scene): boolean {
  return [...otherParties, ...witnesses, police].some(isFilledIn);
}

export const clearScene = () => Promise.all([checklist.clear(), sceneDetails.clear()]);
