import type { Query } from '../storage';
import type { Content, Contents, FiledReport, Item, NewItem } from './items';

interface ItemRow extends Pick<
  Item,
  'id' | 'accountId' | 'lane' | 'kind' | 'queuedAt' | 'failures'
> {
  body: string;
  parked: number;
  refusal: string;
}

type FiledRow = Omit<FiledReport, 'claim'> & { claim: string };

export const outboxTables = (query: Query) => ({
  async read(): Promise<Contents> {
    const items = await query<ItemRow>(
      `SELECT id, account_id AS accountId, lane, kind, body, queued_at AS queuedAt, failures, parked,
        refusal FROM outbox ORDER BY position`,
    );
    const filed = await query<FiledRow>(
      'SELECT report_id AS reportId, account_id AS accountId, token, claim FROM filed_reports',
    );
    return {
      items: items.map((row) => ({
        ...row,
        body: JSON.parse(row.body),
        parked: row.parked === 1,
        refusal: JSON.parse(row.refusal),
      })),
      filed: filed.map((row) => ({ ...row, claim: JSON.parse(row.claim) })),
    };
  },

  /** One statement, so that a report is never on disk without its photos. */
  insert: (items: NewItem[]) =>
    query(
      `INSERT OR IGNORE INTO outbox (id, account_id, lane, kind, body, queued_at)
        VALUES ${items.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}`,
      items.flatMap(({ id, accountId, lane, kind, body }) => [
        id,
        accountId,
        lane,
        kind,
        JSON.stringify(body),
        new Date().toISOString(),
      ]),
    ),

  setStanding: (id: string, standing: Pick<Item, 'failures' | 'parked' | 'refusal'>) =>
    query('UPDATE outbox SET failures = ?, parked = ?, refusal = ? WHERE id = ?', [
      standing.failures,
      Number(standing.parked),
      JSON.stringify(standing.refusal),
      id,
    ]),

  setBody: (id: string, body: Content['body']) =>
    query('UPDATE outbox SET body = ? WHERE id = ?', [JSON.stringify(body), id]),

  remove: (id: string) => query('DELETE FROM outbox WHERE id = ?', [id]),

  file: ({ reportId, accountId, token, claim }: FiledReport) =>
    query('INSERT OR REPLACE INTO filed_reports VALUES (?, ?, ?, ?)', [
      reportId,
      accountId,
      token,
      JSON.stringify(claim),
    ]),

  refile: ({ reportId, token, claim }: FiledReport) =>
    query('UPDATE filed_reports SET token = ?, claim = ? WHERE report_id = ?', [
      token,
      JSON.stringify(claim),
      reportId,
    ]),

  unfile: (reportId: string) => query('DELETE FROM filed_reports WHERE report_id = ?', [reportId]),
});
