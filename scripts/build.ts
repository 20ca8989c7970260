/** Builds the parts that are named, or all of them. */
import { buildIfStale, parts, type Part } from './parts';

const named = process.argv.slice(2);
const wanted = (Object.keys(parts) as Part[]).filter(
  (part) => named.length === 0 || named.includes(part),
);
await Promise.all(wanted.map(buildIfStale));
