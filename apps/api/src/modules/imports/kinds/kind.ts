import type { Cipher } from '../../../adapters/cipher';
import type { Transaction } from '../../../db/engine';
import type { Reader, Value } from '../cells/cell';

export type Row = Record<string, Value>;

/** Whether the file has an optional column. What it leaves out stays as it is stored. */
export type Has = (column: string) => boolean;

export interface Written {
  created: number;
  updated: number;
}

/** A rule that needs the database. `lines` is a query for the staged lines that break it. */
export interface Reference {
  column: string;
  message: string;
  lines: string;
}

/** One kind of file. Its rows are checked one by one, put in the table `staged`, then merged. */
export interface Kind {
  columns: Record<string, Reader>;
  optionalColumns: Record<string, Reader>;
  /** Whether an error may quote a cell. */
  isQuotable: boolean;
  /** What is wrong between a row's cells, as a column and a message. */
  check?(row: Row): [column: string, message: string] | undefined;
  /** Staged values that are worked out from the cells. */
  derive?(row: Row, cipher: Cipher): Row;
  /** The SQL type of each staged value. */
  staged: Record<string, string>;
  /** Rows that share a `key` are about one thing, so they must agree on these columns. */
  agreements: { key: string[]; on: string[]; subject: string }[];
  /** The staged columns that identify a row. */
  key: string[];
  references: Reference[];
  /** Counts what would change and, unless it is a dry run, changes it. */
  merge(transaction: Transaction, has: Has, dryRun: boolean): Promise<Written>;
}
