import { ContentTooLargeError, ProblemError, ValidationError } from '../errors.js';
import { buildProblemResponse } from './problemResponse.js';

function convertToProblem(error) {
  if (error instanceof ProblemError) return error;
  if (error.type === 'entity.too.large') {
    return new ContentTooLargeError('body_too_large', `body exceeds ${error.limit} bytes`);
  }
  // Express marks a malformed path or body with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    const field = error instanceof URIError ? 'path' : 'body';
    return new ValidationError([{ field, message: error.message }]);
  }
  return new ProblemError({ status: 500, code: 'internal_error', detail: 'unexpected error' });
}

export function createErrorHandler({ logger }) {
  return (error, _request, response, _next) => {
    const problem = convertToProblem(error);
    if (problem.status >= 500) logger.error({ err: error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const { status, headers, body } = buildProblemResponse(problem);
    response.status(status).set(headers).json(body);
  };
}
