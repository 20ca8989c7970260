import { Problem } from '../../http/problem';
import { MOST_FAULTS } from './limits';

export interface FileFault {
  line: number;
  /** Empty where the line as a whole is at fault. */
  column: string;
  code: string;
  message: string;
}

/** What is wrong with one cell. The message never quotes it, as it might be a license number. */
export class CellFault extends Error {
  readonly code: 'required' | 'invalid' | 'ambiguous';

  constructor(code: CellFault['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export const invalid = (message: string) => new CellFault('invalid', message);

export const ambiguous = (message: string) => new CellFault('ambiguous', `Ambiguous: ${message}`);

export function refusal(faults: FileFault[]): Problem {
  const errors = faults.toSorted((a, b) => a.line - b.line).slice(0, MOST_FAULTS);
  return errors.length < MOST_FAULTS
    ? new Problem('import_refused', { errors })
    : new Problem('import_refused_early', { errors, values: { count: MOST_FAULTS } });
}

export function refuseLine(line: number, code: string, message: string): Problem {
  return refusal([{ line, column: '', code, message }]);
}
