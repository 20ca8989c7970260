import type { Insurer } from './insurer';
import type { Language } from './language';
import type { StateCode } from './states';

/** The insurer's legal wording for a state, or its default where the state has none or is unknown. */
export function wordingFor(
  wording: Insurer['fraudWarning'],
  state: StateCode | null | undefined,
  language: Language,
): string {
  const ofState = state ? wording.states[state] : undefined;
  return (ofState ?? wording.default)[language];
}
