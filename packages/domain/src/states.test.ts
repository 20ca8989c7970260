import { expect, test } from 'vitest';
import { languages } from './language';
import { nameOfState, parseState, stateCodes } from './states';

test.each(languages)('every state is read back from its name in %s', (language) => {
  expect(stateCodes.map((code) => parseState(nameOfState(code, language)))).toEqual(stateCodes);
});

test('a Spanish name needs no accents', () => {
  expect(nameOfState('NM', 'es')).toBe('Nuevo México');
  expect(parseState('nuevo mexico')).toBe('NM');
});
