import { withoutAccents, type Language } from '@insurance/domain/language';
import { nameOfState, stateCodes } from '@insurance/domain/states';

// No collator: its first use is slow, and these names differ only in accents from plain ASCII.
const sortKey = ({ label }: { label: string }) => withoutAccents(label).toLowerCase();

export function stateOptionsIn(language: Language) {
  return stateCodes
    .map((code) => ({ value: code, label: nameOfState(code, language) }))
    .sort((one, other) => (sortKey(one) < sortKey(other) ? -1 : 1));
}
