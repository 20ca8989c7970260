import iconv from 'iconv-lite';
import { refuseLine } from '../faults';
import type { Rereadable } from './spool';

const UTF16_MARK = /^(?:fffe|feff)/;
/** Excel's own formats, old and new, and gzip. */
const NOT_TEXT = /^(?:d0cf11e0|504b0304|1f8b)/;

/** Excel saves in one of three encodings, and marks all but Windows-1252 and bare UTF-8. */
export async function encodingOf(file: Rereadable) {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  let start: string | undefined;
  for await (const chunk of file.read()) {
    start ??= chunk.toString('hex', 0, 4);
    if (NOT_TEXT.test(start)) {
      throw refuseLine(1, 'not_csv', 'This is a workbook or an archive. Save it as CSV.');
    }
    if (UTF16_MARK.test(start)) return 'utf16';
    if (start.startsWith('efbbbf')) return 'utf8';
    try {
      utf8.decode(chunk, { stream: true });
    } catch {
      return 'windows1252';
    }
  }
  return 'utf8';
}

export type Encoding = Awaited<ReturnType<typeof encodingOf>>;

export async function* textOf(file: Rereadable, encoding: Encoding): AsyncIterable<string> {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of file.read()) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}
