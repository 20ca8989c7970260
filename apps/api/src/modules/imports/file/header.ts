import { Problem } from '../../../http/problem';
import { refusal, refuseLine, type FileFault } from '../faults';
import { kindNames, kinds, type KindName } from '../kinds';
import type { Kind } from '../kinds/kind';
import { MOST_ROWS_ABOVE_HEADER } from '../limits';
import { recordsOf } from './records';
import type { Rereadable } from './spool';
import { encodingOf, textOf, type Encoding } from './text';

const DELIMITERS = [',', ';', '\t', '|'];

export interface Header {
  encoding: Encoding;
  delimiter: string;
  line: number;
  /** Each cell, as `headingKey` spells it. */
  headings: string[];
}

/** What `Policy Number`, `policyNumber` and `POLICY_NUMBER` share. */
export function headingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace('license', 'licence');
}

/** The file's first rows, as each separator would split them. */
async function candidatesIn(file: Rereadable): Promise<Header[]> {
  const encoding = await encodingOf(file);
  const candidates: Header[] = [];
  for (const delimiter of DELIMITERS) {
    try {
      for await (const batch of recordsOf(textOf(file, encoding), delimiter)) {
        const early = batch.filter(({ line }) => line <= MOST_ROWS_ABOVE_HEADER + 1);
        for (const { line, cells } of early) {
          candidates.push({ encoding, delimiter, line, headings: cells.map(headingKey) });
        }
        if (early.length < batch.length) break;
      }
    } catch (error) {
      // The wrong separator can make a sound file unreadable.
      if (!(error instanceof Problem)) throw error;
    }
  }
  return candidates;
}

/** The row that names the greatest share of a kind's required columns. */
function bestFor(kind: Kind, candidates: Header[]) {
  const wanted = Object.keys(kind.columns).map(headingKey);
  let best: { header?: Header; share: number } = { share: 0 };
  for (const header of candidates) {
    const share = wanted.filter((key) => header.headings.includes(key)).length / wanted.length;
    if (share > best.share) best = { header, share };
  }
  return best;
}

function likeliestKind(candidates: Header[]): KindName | undefined {
  const shares = kindNames.map((name) => bestFor(kinds[name], candidates).share);
  const most = Math.max(...shares);
  return most > 0.5 ? kindNames[shares.indexOf(most)] : undefined;
}

/** Tells a file's kind by its header. */
export async function kindOf(file: Rereadable): Promise<KindName | undefined> {
  return likeliestKind(await candidatesIn(file));
}

export async function findHeader(file: Rereadable, name: KindName): Promise<Header> {
  const { columns, optionalColumns } = kinds[name];
  const candidates = await candidatesIn(file);
  const { header, share } = bestFor(kinds[name], candidates);
  if (!header) {
    const wanted = Object.keys(columns).join(', ');
    throw refuseLine(1, 'no_header', `No header was found. It must name the columns ${wanted}.`);
  }

  const likeliest = share < 1 ? likeliestKind(candidates) : undefined;
  const hint = likeliest && likeliest !== name ? ` This looks like a file of ${likeliest}.` : '';
  const { line, headings } = header;
  const faults: FileFault[] = [];
  for (const column of Object.keys({ ...columns, ...optionalColumns })) {
    const count = headings.filter((heading) => heading === headingKey(column)).length;
    if (count === 0 && column in columns) {
      faults.push({ line, column, code: 'no_column', message: `This column is missing.${hint}` });
    } else if (count > 1) {
      faults.push({
        line,
        column,
        code: 'ambiguous',
        message: 'Ambiguous: two columns have this name.',
      });
    }
  }
  if (faults.length > 0) throw refusal(faults);
  return header;
}
