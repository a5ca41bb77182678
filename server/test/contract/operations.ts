import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Follows a reference, and selects the first alternative of a union. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const alternatives = schema.anyOf ?? schema.oneOf;
  return alternatives ? resolveSchema(alternatives[0]) : schema;
}

function listNestedInputs(unresolvedSchema, keyPath) {
  const schema = resolveSchema(unresolvedSchema);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { keyPath, schema },
    ...children.flatMap(([key, childSchema]) => listNestedInputs(childSchema, [...keyPath, key])),
  ];
}

function listInputs({ parameters = [], security }, bodySchema) {
  const inputs = parameters.map((parameter) => ({
    keyPath: [parameter.in, parameter.name],
    schema: resolveSchema(parameter.schema),
  }));
  if (bodySchema) inputs.push(...listNestedInputs(bodySchema, ['body']));
  if (inputs.length > 0) return inputs;
  return [
    { keyPath: security.length > 0 ? ['header', 'authorization'] : ['query', 'undeclared'], schema: {} },
  ];
}

function listRequestFormats(path, method, operation) {
  const content = operation.requestBody?.content ?? { 'no body': {} };
  return Object.entries(content).map(([mediaType, { schema: bodySchema }]) => ({
    operationId: operation.operationId,
    parameters: operation.parameters ?? [],
    inputs: listInputs(operation, bodySchema),
    path,
    method,
    mediaType,
    bodySchema,
  }));
}

/** One entry per operation and media type. `inputs` has each parameter, and each body field at any depth. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).flatMap(([method, operation]) => listRequestFormats(path, method, operation)),
);
