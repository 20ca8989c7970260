import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import type { TestApi, TestClient } from '../../testing';

type Reply = Awaited<ReturnType<TestClient['get']>>;

/** The OpenAPI document as it is served, and a check of replies against it. */
export async function readDocument(api: TestApi) {
  const { paths, components } = (await api.visitor().get('/openapi.json')).body;
  const operations = Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, details]) => [
        `${method.toUpperCase()} ${path}`,
        details,
      ]),
    ),
  );

  const ajv = addFormats(new Ajv2020({ strict: false, inlineRefs: false }));
  ajv.addSchema({ components }, 'document');
  const validators = new Map();

  /** Many replies share a schema, and compiling is the costly part. */
  function validatorFor(schema: object) {
    const source = JSON.stringify(schema).replaceAll('"#/components', '"document#/components');
    if (!validators.has(source)) validators.set(source, ajv.compile(JSON.parse(source)));
    return validators.get(source);
  }

  /** How a reply differs from what the document promises, if it does. */
  function misfit(operation: string, { status, headers, body, bytes }: Reply): string | undefined {
    const { responses } = operations[operation];
    const promised = status >= 400 ? responses.default : responses[status];
    if (!promised) return `Status ${status} is not in the document`;
    if (!promised.content) return bytes.length > 0 ? 'The document promises no body' : undefined;

    const [type] = String(headers['content-type']).split(';');
    if (!promised.content[type]) return `Type ${type} is not in the document for ${status}`;
    if (!type.includes('json')) return;
    const validate = validatorFor(promised.content[type].schema);
    return validate(body) ? undefined : ajv.errorsText(validate.errors);
  }

  return { operations, components, misfit };
}
