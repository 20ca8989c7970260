import type { Context } from '../../context';
import { feedCutOff } from '../../db/schema/feed';
import { Problem } from '../../http/problem';
import { refusal, type FileFault } from './faults';
import { findHeader, headingKey } from './file/header';
import { recordsOf } from './file/records';
import { rowReader } from './file/rows';
import type { Spool } from './file/spool';
import { textOf } from './file/text';
import { kinds, type KindName } from './kinds';
import { MOST_FAULTS, MOST_ROWS, MOST_ROWS_EMBEDDED } from './limits';
import { toCopyField } from './sql/stage';

export type Prepared = Awaited<ReturnType<typeof prepare>>;

/** The feed's cut-off can be ahead of this process's clock, and is a valid `as_of` all the same. */
async function latestCutOff({ db }: Context): Promise<number> {
  const [cutOff] = await db.select().from(feedCutOff);
  return Math.max(Date.now(), cutOff?.asOf.getTime() ?? 0);
}

/** Checks each row of `file` and writes the sound ones to `rows`, holding no database connection. */
export async function prepare(context: Context, name: KindName, file: Spool, rows: Spool) {
  const kind = kinds[name];
  const mostRows = context.settings.DATABASE_URL ? MOST_ROWS : MOST_ROWS_EMBEDDED;
  const header = await findHeader(file, name);
  const faults: FileFault[] = [];
  const { timeZone } = context.insurer;
  const circumstances = { timeZone, latestCutOff: await latestCutOff(context) };
  const readRow = rowReader(kind, header, circumstances, faults);
  const stagedNames = Object.keys(kind.staged);
  let count = 0;

  const records = recordsOf(textOf(file, header.encoding), header.delimiter, header.line);
  for await (const batch of records) {
    let lines = '';
    for (const record of batch) {
      const row = readRow(record);
      if (faults.length >= MOST_FAULTS) throw refusal(faults);
      if (!row) continue;
      Object.assign(row, kind.derive?.(row, context.cipher));
      const fields = stagedNames.map((column) => toCopyField(row[column]));
      lines += `${record.line}\t${fields.join('\t')}\n`;
      count++;
    }
    // Blank rows take time too.
    const lastLine = batch.at(-1)?.line ?? 0;
    if (count > mostRows || lastLine > 2 * MOST_ROWS) {
      const limit = `${mostRows.toLocaleString('en-US')} rows`;
      throw new Problem('import_too_large', { values: { limit } });
    }
    await rows.append(lines);
  }
  const has = (column: string) => header.headings.includes(headingKey(column));
  return { kind, rows, count, faults, has };
}
