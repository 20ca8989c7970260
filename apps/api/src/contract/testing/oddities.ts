/** Values that no form would send. */
import fc from 'fast-check';

const anyOf = (...values: unknown[]) => fc.constantFrom(...values);
const nested = (depth: number) => `${'{"a":['.repeat(depth)}1${']}'.repeat(depth)}`;

// prettier-ignore
const texts = [
  '', ' ', '\0', 'a\0b', '\uD800', 'a\uDC00b', '\r\nBcc: a@example.com', '\u202Eabc', '\u200B', '\u0301',
  '%', '_', '\\', "'; --", '"', '<script>', '=1+1', '$1', '$&', '{{a}}', 'a:* | !b', '---',
  '__proto__', 'constructor', 'toString', 'null', 'İẞﷺ', '١٢٣', '汉字', '👩‍👩‍👧'.repeat(4),
];
// prettier-ignore
const days = [
  '0000-01-01', '0001-01-01', '1000-01-01', '1582-10-10', '1883-11-18', '1900-01-01', '2023-02-29',
  '2024-02-29', '2024-04-31', '2024-13-01', '2999-12-31', '9999-12-31', '+275760-09-13',
];
const times = [
  '00:00:00Z',
  '23:59:60Z',
  '24:00:00Z',
  '00:00:00+14:59',
  '23:59:59.9999999-14:00',
  '12:00:00+99:99',
];
// prettier-ignore
const numbers = [
  0, -0, -1, 1, 0.5, 5e-324, 1e-50, 90, -90, 180, -180, 2 ** 15, 2 ** 31, 2 ** 53, -(2 ** 63), 1e21, 1e308,
];
// prettier-ignore
const amounts = [
  '0.00', '-0.00', '-0.01', '0.001', '1e3', '1,00', 'NaN', 'Infinity', '21474836.48', '-21474836.49',
  '99999.99', '-99999.99', '999999999.99', '90071992547409.93', '9'.repeat(40),
];
const ids = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];

const day = anyOf(...days);
const instant = fc.tuple(day, anyOf(...times)).map((parts) => parts.join('T'));
const number = fc.oneof(anyOf(...numbers), fc.double({ noNaN: true }));

const ofLength = (length: number) =>
  anyOf('a', '9', 'ﷺ', '\u0301', '😀', 'a ', 'a@').map((unit) =>
    unit.repeat(length).slice(0, length),
  );

const text = fc.oneof(anyOf(...texts), anyOf(...amounts, ...ids), fc.string({ unit: 'binary' }));

const anything = fc.oneof(
  text,
  number,
  instant,
  anyOf(undefined, null, true, [], {}, [null], ['a', 'b'], JSON.parse(nested(40))),
  anyOf(Array(5000).fill({})),
  ofLength(20_000),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Well-formed cursors, around the sort keys of any list and around nonsense. */
const cursor = fc
  .tuple(
    anyOf([], [true], [0], [2 ** 40], ['1000-01-01'], ['2999-12-31']),
    fc.oneof(instant, anything),
    anyOf(...ids),
  )
  .map(([rank, ...rest]) => Buffer.from(JSON.stringify([...rank, ...rest])).toString('base64url'));

function ofItsKind(name: unknown, schema) {
  if (name === 'cursor') return cursor;
  if (schema.format === 'date') return day;
  if (schema.format === 'date-time') return instant;
  if (schema.enum) return anyOf(...schema.enum);
  if (schema.type === 'boolean') return fc.boolean();
  if (['number', 'integer'].includes(schema.type)) {
    return fc.oneof(number, anyOf(schema.minimum, schema.maximum));
  }
  return fc.oneof({ arbitrary: text, weight: 3 }, ofLength(schema.maxLength ?? 100));
}

/** Mostly of the field's own type, since only what passes validation reaches the code behind it. */
export const oddValue = (name: unknown, schema = {}) =>
  fc.oneof({ arbitrary: ofItsKind(name, schema), weight: 3 }, anything);

export const oddBody = fc.oneof(
  anything,
  fc.uint8Array({ maxLength: 64 }).map((bytes) => Buffer.from(bytes)),
  anyOf(
    '',
    '{',
    '\uFEFF{}',
    '{"__proto__":{"a":1}}',
    '{"a":1e999}',
    nested(12_000),
    `"${'a'.repeat(2e6)}"`,
  ).map((source) => Buffer.from(source)),
);

// prettier-ignore
const contentTypes = [
  'text/plain', 'text/csv', 'application/pdf', 'application/x-www-form-urlencoded', 'application/json',
  'application/json; charset=utf-16', 'multipart/form-data', 'multipart/form-data; boundary=other', ';', '/',
];
// prettier-ignore
const headerNames = [
  'authorization', 'x-device-id', 'idempotency-key', 'accept-language', 'user-agent', 'content-encoding',
  'if-none-match', 'range', 'stripe-signature', 'x-forwarded-for', 'x-repeat-only',
];

/** Only what HTTP can carry: Node refuses control characters and a head of over 16 kB itself. */
export const oddHeader = fc.oneof(
  fc.tuple(anyOf('content-type'), anyOf(undefined, ...contentTypes)),
  fc.tuple(
    anyOf(...headerNames),
    anyOf(
      undefined,
      '*',
      'Bearer',
      'Bearer guest_',
      '__proto__',
      'ÿ'.repeat(100),
      'a'.repeat(8000),
      't=,v1=',
    ),
  ),
);
