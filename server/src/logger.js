import pino from 'pino';

// Other properties of an error can hold personal data, such as the failing row in a pg `detail`.
function serializeError(error) {
  return {
    code: error.code,
    stack: error.stack,
    cause: error.cause && serializeError(error.cause),
  };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
