import { withoutAccents } from './language';

/** A name that any header or file system takes, from a title that a user may have written. */
export const safeFilename = (title: string) =>
  withoutAccents(title)
    .replace(/[^\w.-]+/g, '-')
    .slice(-100);
