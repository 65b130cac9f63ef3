import { ValidationError } from '../errors.js';

function listInvalidFields(issue) {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      field: [...issue.path, key].join('.'),
      message: 'is not a known field',
    }));
  }
  return [{ field: issue.path.join('.') || 'body', message: issue.message }];
}

/** Returns `input` as parsed by `schema`, or throws a 400 that names each invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ValidationError(result.error.issues.flatMap(listInvalidFields));
  return result.data;
}
