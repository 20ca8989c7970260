import { finished } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { refuseLine } from '../faults';
import { LONGEST_ROW } from '../limits';

export interface CsvRecord {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
}

const LINE_BREAK = /\r\n|\n|\r/g;

/** The parser's own messages quote the file, so they are not passed on. */
function whyUnreadable({ code }: CsvError): string {
  return code === 'CSV_MAX_RECORD_SIZE'
    ? `This row is longer than ${LONGEST_ROW} characters, or a quote in it is never closed.`
    : 'A quote in this row is never closed, or has more text after it.';
}

/** The parser is half as fast when its first row, such as a title, is unlike the others. */
async function* startingAt(firstLine: number, text: AsyncIterable<string>) {
  const earlierLines = new RegExp(`^(?:[^\\r\\n]*(?:\\r?\\n|\\r(?=[^\\n]))){${firstLine - 1}}`);
  let held = '';
  let hasStarted = false;
  for await (const chunk of text) {
    if (hasStarted) {
      yield chunk;
      continue;
    }
    held += chunk;
    hasStarted = earlierLines.test(held);
    if (hasStarted) yield held.replace(earlierLines, '');
  }
}

/** A file's records, a chunk at a time, so that other requests have their turn in between. */
export async function* recordsOf(text: AsyncIterable<string>, delimiter: string, firstLine = 1) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: LONGEST_ROW,
  });
  const ending = finished(parser).catch((error: unknown) => error);
  const batch: CsvRecord[] = [];
  let line = firstLine;
  let sinceLastRecord = 0;
  parser.on('data', (cells: string[]) => {
    batch.push({ line, cells });
    sinceLastRecord = 0;
    line++;
    for (const cell of cells) line += cell.match(LINE_BREAK)?.length ?? 0;
  });

  for await (const chunk of startingAt(firstLine, text)) {
    sinceLastRecord += chunk.length;
    const error = await new Promise((resolve) => parser.write(chunk, resolve));
    yield batch.splice(0);
    if (error) break;
    // The parser's limit leaves out separators, of which a row could have millions.
    if (sinceLastRecord > 5 * LONGEST_ROW) {
      throw refuseLine(line, 'unreadable', `This row is longer than ${LONGEST_ROW} characters.`);
    }
  }
  parser.end();
  const error = await ending;
  yield batch;
  if (error instanceof CsvError) throw refuseLine(line, 'unreadable', whyUnreadable(error));
  if (error instanceof Error) throw error;
}
