/** Ways to spoil one part of a valid request. */
import fc from 'fast-check';
import { oddBody, oddHeader, oddValue } from './oddities';
import type { Request } from './request';

type Place = (string | number)[];
export type Spoiling = [place: Place, value: unknown];

/** Every field that a schema allows, optional ones too, with its place in the request. */
function fieldsOf(schema, place: Place): [Place, object][] {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) {
    return choices
      .filter(({ type }) => type !== 'null')
      .flatMap((choice) => fieldsOf(choice, place));
  }
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [[place, schema], ...children.flatMap(([key, child]) => fieldsOf(child, [...place, key]))];
}

/** Of a body that comes in several kinds, the kind that the valid request has. */
function bodySchemaOf({ requestBody }, body) {
  const schema = requestBody?.content['application/json']?.schema ?? {};
  return schema.oneOf?.find(({ properties }) => properties.kind.enum.includes(body.kind)) ?? schema;
}

/** One arbitrary for each part of a request, as the OpenAPI document describes its operation. */
export function spoilingsOf(
  operation,
  { body }: Request,
  takesBody: boolean,
): fc.Arbitrary<Spoiling>[] {
  const where = (location: string) =>
    operation.parameters?.filter((each) => each.in === location) ?? [];
  const fields = [
    ...where('path').flatMap(({ schema }, index) => fieldsOf(schema, ['params', index])),
    ...where('query').flatMap(({ schema, name }) => fieldsOf(schema, ['query', name])),
    ...fieldsOf(bodySchemaOf(operation, body), ['body']).filter(([place]) => place.length > 1),
  ];
  return [
    ...fields.map(([place, schema]) =>
      fc.tuple(fc.constant(place), oddValue(place.at(-1), schema)),
    ),
    ...(takesBody ? [fc.tuple(fc.constant(['body']), oddBody)] : []),
    ...(Buffer.isBuffer(body) ? [damageTo(body)] : []),
    oddHeader.map(([name, value]): Spoiling => [['headers', name], value]),
  ];
}

function withValue(whole, [key, ...deeper]: Place, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(whole ?? [])] : { ...whole };
  copy[key] = withValue(copy[key], deeper, value);
  return copy;
}

export const spoil = (request: Request, [place, value]: Spoiling): Request =>
  withValue(request, place, value);

/** A file cut short, or with some of its bytes overwritten. */
const damageTo = (file: Buffer): fc.Arbitrary<Spoiling> =>
  fc
    .tuple(fc.nat(file.length), fc.option(fc.uint8Array({ minLength: 1, maxLength: 8 })))
    .map(([at, bytes]) => {
      const rest = bytes ? [bytes, file.subarray(at + bytes.length)] : [];
      return [['body'], Buffer.concat([file.subarray(0, at), ...rest])];
    });
