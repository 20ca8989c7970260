import { Readable } from 'node:stream';
import type { CalendarDate } from '@insurance/domain/dates';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../context';
import { findPayments } from './search';

const ROWS_AT_ONCE = 500;

const columns = {
  reference: 'reference',
  createdAt: 'created_at',
  policyNumber: 'policy_number',
  holderName: 'holder_name',
  amount: 'amount',
  method: 'method',
  brand: 'brand',
  last4: 'last_four',
  source: 'source',
  status: 'status',
  outcome: 'outcome',
  refusalCode: 'refusal',
  reversedAt: 'reversed_at',
  processorId: 'processor_id',
  partRefunded: 'part_refunded',
};

async function* pagesOf(context: Context, date: CalendarDate) {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await findPayments(context, {
      date,
      cursor,
      limit: ROWS_AT_ONCE,
    });
    const isFirst = cursor === undefined;
    yield stringify(items, {
      columns,
      header: isFirst,
      // Without the mark, Excel reads names as Windows-1252.
      bom: isFirst,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;]/,
      cast: { date: (instant) => instant.toISOString() },
    });
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export function paymentsCsv(context: Context, date: CalendarDate): Readable {
  return Readable.from(pagesOf(context, date), { objectMode: false });
}
