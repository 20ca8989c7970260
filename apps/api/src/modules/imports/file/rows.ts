import { tidy, type Circumstances } from '../cells/cell';
import { CellFault, type FileFault } from '../faults';
import type { Kind, Row } from '../kinds/kind';
import { headingKey, type Header } from './header';
import type { CsvRecord } from './records';

const LONGEST_QUOTE = 40;

function quote(cell: string): string {
  const shown = cell.trim().replace(/\p{C}/gu, ' ');
  return shown ? ` Found "${shown.slice(0, LONGEST_QUOTE)}".` : '';
}

/** Makes the function that turns a record into a row. What is wrong with one goes into `faults`. */
export function rowReader(
  kind: Kind,
  { headings, line: headerLine }: Header,
  circumstances: Circumstances,
  faults: FileFault[],
) {
  const columns = Object.entries({ ...kind.columns, ...kind.optionalColumns })
    .map(([name, read]) => ({ name, read, index: headings.indexOf(headingKey(name)) }))
    .filter(({ index }) => index >= 0);
  const required = columns.filter(({ name }) => name in kind.columns);
  const fewestCells = Math.max(...required.map(({ index }) => index + 1));

  /** Reports repeat their header on every page. */
  const isHeader = (cells: string[]) =>
    required.every(({ index }) => headingKey(cells[index] ?? '') === headings[index]);

  function readCells({ line, cells }: CsvRecord): Row | undefined {
    const row: Row = {};
    const faultsBefore = faults.length;
    for (const { name, read, index } of columns) {
      const cell = cells[index] ?? '';
      try {
        row[name] = read(tidy(cell), circumstances);
      } catch (error) {
        if (!(error instanceof CellFault)) throw error;
        const message = error.message + (kind.isQuotable ? quote(cell) : '');
        faults.push({ line, column: name, code: error.code, message });
      }
    }
    return faults.length === faultsBefore ? row : undefined;
  }

  return (record: CsvRecord): Row | undefined => {
    const { line, cells } = record;
    if (line <= headerLine || cells.every(isBlank) || isHeader(cells)) return;

    // Even a blank extra cell can mean that an unquoted "$100,000" has shifted the others.
    if (cells.length > headings.length || cells.length < fewestCells) {
      const hint = cells.length > headings.length ? ' Quote values that hold the separator.' : '';
      const message = `This row has ${cells.length} cells, and the header has ${headings.length}.${hint}`;
      const column = required.find(({ index }) => index >= cells.length)?.name ?? '';
      faults.push({ line, column, code: 'cell_count', message });
      return;
    }

    const row = readCells(record);
    const [column, message] = (row && kind.check?.(row)) ?? [];
    if (!column || !message) return row;
    faults.push({ line, column, code: 'invalid', message });
    return;
  };
}

/** DOS programs end a file with Ctrl-Z. */
const isBlank = (cell: string) => cell.trim() === '' || cell === '\x1a';
