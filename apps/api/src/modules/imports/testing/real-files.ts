import iconv from 'iconv-lite';
import { csv } from './files';

const renamed = (rows, rename) =>
  rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [rename(key), value])),
  );

/** The same policies, as spreadsheets and policy systems save them. */
export const spellings = {
  semicolons: (rows) => csv(rows, { delimiter: ';' }),
  'a sep= line': (rows) => `sep=|\r\n${csv(rows, { delimiter: '|', record_delimiter: '\r\n' })}`,
  'a byte-order mark and quotes': (rows) => csv(rows, { bom: true, quoted: true }),
  'UTF-16 with tabs': (rows) => iconv.encode(csv(rows, { delimiter: '\t' }), 'utf16'),
  'Windows-1252': (rows) => iconv.encode(csv(rows), 'windows1252'),
  'decomposed accents': (rows) => csv(rows).normalize('NFD'),
  'old Mac line ends': (rows) => csv(rows, { record_delimiter: '\r' }),
  'worded headers': (rows) =>
    csv(renamed(rows, (key) => ` ${key.toUpperCase().replaceAll('_', ' ')}`)),
  'other columns, in another order': (rows) =>
    csv(
      rows.map((row) => Object.fromEntries([['note', 'a\nb'], ...Object.entries(row).reverse()])),
    ),
  'a title and blank rows': (rows) =>
    `Policies, by state\n\n${csv(rows).replaceAll('\n', '\n,,,\n\n')}`,
  "Excel's cells": (rows) =>
    csv(
      rows.map((row) => ({
        ...row,
        account_number: '123456',
        zip: '6103',
        state: 'Connecticut',
        status: 'Active',
        effective_date: '1/15/2024',
        expiry_date: '15-Jan-2025',
        id_card_eligible: 'Y',
        premium: '$1,200.50',
        amount_due: row.amount_due === '-42.10' ? '(42.10)' : ' $238.00 ',
        as_of: '2/2/2024 12:00 AM',
      })),
    ),
};
