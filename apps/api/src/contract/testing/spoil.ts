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

/** One arbitrary for each part of an operation's request, as the OpenAPI document describes it. */
export function spoilingsOf(
  { parameters = [], requestBody },
  takesBody: boolean,
): fc.Arbitrary<Spoiling>[] {
  const where = (location: string) => parameters.filter((parameter) => parameter.in === location);
  const json = requestBody?.content['application/json']?.schema;
  const fields = [
    ...where('path').flatMap(({ schema }, index) => fieldsOf(schema, ['params', index])),
    ...where('query').flatMap(({ schema, name }) => fieldsOf(schema, ['query', name])),
    ...(json ? fieldsOf(json, ['body']).filter(([place]) => place.length > 1) : []),
  ];
  return [
    ...fields.map(([place, schema]) =>
      fc.tuple(fc.constant(place), oddValue(place.at(-1), schema)),
    ),
    ...(takesBody ? [fc.tuple(fc.constant(['body']), oddBody)] : []),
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
export const damageTo = (file: Buffer): fc.Arbitrary<Spoiling> =>
  fc
    .tuple(fc.nat(file.length), fc.option(fc.uint8Array({ minLength: 1, maxLength: 8 })))
    .map(([at, bytes]) => {
      const rest = bytes ? [bytes, file.subarray(at + bytes.length)] : [];
      return [['body'], Buffer.concat([file.subarray(0, at), ...rest])];
    });
