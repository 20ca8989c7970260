export const MOST_MEGABYTES = 1000;
export const MOST_BYTES = MOST_MEGABYTES * 1_000_000;
export const MOST_ROWS = 5_000_000;
/** The embedded database serves nobody else while it writes a file. */
export const MOST_ROWS_EMBEDDED = 250_000;
export const LONGEST_ROW = 20_000;
export const MOST_ROWS_ABOVE_HEADER = 50;
export const MOST_FAULTS = 100;
/** Files that one process is receiving or has yet to write. */
export const MOST_OPEN_IMPORTS = 8;
export const LONGEST_UPLOAD_PAUSE_MS = 60_000;
