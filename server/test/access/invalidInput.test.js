import { crc32 } from 'node:zlib';
import { uniqBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getOperation, resolveSchema } from '../support/openApiCheck.js';
import { getPropertyParameters, PROPERTY_TIMEOUT_MS } from '../support/properties.js';
import { resetServer } from '../support/testServer.js';
import { prepareFixture } from './fixture.js';
import { buildUrlValueArbitrary, buildValueArbitrary, convertToText } from './invalidValues.js';
import { ALLOWED } from './policies.js';
import { sendOperation } from './requests.js';
import { accessTable } from './table/index.js';

const RUN_COUNT_PER_FIELD = 8;
const INPUT_KEYS_BY_LOCATION = { path: 'params', query: 'query', header: 'headers' };

/** Returns `{ path, schema }` for each property and array item under `parentSchema`. */
function listNestedFields(parentSchema, parentPath) {
  const { properties, items } = parentSchema;
  const children = items ? [[0, items]] : Object.entries(properties ?? {});
  return children.flatMap(([name, childSchema]) => {
    const field = { path: [...parentPath, name], schema: resolveSchema(childSchema) };
    return [field, ...listNestedFields(field.schema, field.path)];
  });
}

/** Returns the `path` of each field in the operation's input, with an arbitrary of `values`. */
function listFields({ parameters = [], requestBody }) {
  const parameterFields = parameters.map((parameter) => ({
    path: [INPUT_KEYS_BY_LOCATION[parameter.in], parameter.name],
    values: buildUrlValueArbitrary(parameter),
  }));
  if (!requestBody) return parameterFields;

  const [[contentType, { schema }]] = Object.entries(requestBody.content);
  const bodyFields = listNestedFields(resolveSchema(schema), ['body']).map((field) => {
    const values = buildValueArbitrary(field);
    return {
      path: field.path,
      values: contentType === 'application/json' ? values : values.map(convertToText),
    };
  });
  // Most values are a valid Idempotency-Key, so headers go last: their requests use up the target.
  return [...bodyFields, ...parameterFields];
}

function replaceField({ file, ...input }, path, value) {
  return { ...set(structuredClone(input), path, value), file };
}

const rows = uniqBy(accessTable, (row) => row.operationId).filter(
  (row) => listFields(getOperation(row.operationId)).length > 0,
);

it.each(rows.map((row) => [row.operationId, row]))(
  '%s never fails on a bad value in one field of a valid request',
  async (operationId, row) => {
    const operation = getOperation(operationId);
    const fixture = await prepareFixture(row);
    const caller = fixture.callers.findLast(({ name }) => row.policy[name] === ALLOWED);
    const validInput = await row.buildInput(fixture, caller.user);

    for (const { path, values } of listFields(operation)) {
      // A 429 would hide what the operation does with the value.
      await resetServer();
      await fc.assert(
        fc.asyncProperty(fc.constant(path), values, async (fieldPath, value) => {
          const input = replaceField(validInput, fieldPath, value);
          const response = await sendOperation(caller.api, operation, input);
          expect(response.status).toBeLessThan(500);
        }),
        getPropertyParameters({
          runCount: RUN_COUNT_PER_FIELD,
          seedOffset: crc32(`${operationId} ${path}`),
        }),
      );
    }
  },
  PROPERTY_TIMEOUT_MS,
);
