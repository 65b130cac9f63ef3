import { readFileSync } from 'node:fs';
import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { memoize } from 'es-toolkit';

// Responses may hold only documented fields, so that a leaked column fails the test.
function forbidUndocumentedFields(_key, value) {
  return value?.properties && value.type ? { additionalProperties: false, ...value } : value;
}

const documentText = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
const { paths, components } = JSON.parse(documentText, forbidUndocumentedFields);

export const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

const ajv = addFormats(new Ajv2020({ strict: false }));
const compileSchema = memoize((schema) => ajv.compile({ ...schema, components }));

/** Throws when a supertest response differs from what openapi.json documents. */
export function checkAgainstOpenApi(response) {
  const method = response.request.method.toLowerCase();
  const { pathname } = new URL(response.request.url);
  const operation = operations.find(
    (item) => item.method === method && item.pathPattern.test(pathname),
  );
  if (!operation) return;

  const description = `${operation.operationId} answered ${response.status} ${response.text}`;
  const documentedResponse = operation.responses[response.status];
  if (!documentedResponse) throw new Error(`Undocumented status: ${description}`);

  if (response.error && !documentedResponse['x-problem-codes'].includes(response.body.code)) {
    throw new Error(`Undocumented problem code: ${description}`);
  }
  if (!response.type.endsWith('json')) return;

  const validateBody = compileSchema(documentedResponse.content[response.type].schema);
  if (!validateBody(response.body)) {
    throw new Error(`Undocumented body: ${JSON.stringify(validateBody.errors)}: ${description}`);
  }
}

export function getOperation(operationId) {
  return operations.find((operation) => operation.operationId === operationId);
}
