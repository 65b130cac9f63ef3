/** An error that the API reports as `application/problem+json`. Clients depend on `code`. */
export class ProblemError extends Error {
  constructor({ status, code, detail, invalidFields, retryAfterSeconds, cause }) {
    super(detail, { cause });
    this.status = status;
    this.code = code;
    this.invalidFields = invalidFields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ValidationError extends ProblemError {
  /** @param {{ field: string, message: string }[]} invalidFields */
  constructor(invalidFields, code = 'invalid_request') {
    const detail = invalidFields.map(({ field, message }) => `${field}: ${message}`).join('; ');
    super({ status: 400, code, detail, invalidFields });
  }
}

export class UnauthorizedError extends ProblemError {
  constructor(detail) {
    super({ status: 401, code: 'unauthorized', detail });
  }
}

export class ForbiddenError extends ProblemError {
  constructor(code, detail) {
    super({ status: 403, code, detail });
  }
}

export class NotFoundError extends ProblemError {
  constructor(detail, code = 'not_found') {
    super({ status: 404, code, detail });
  }
}

export class ConflictError extends ProblemError {
  constructor(code, detail) {
    super({ status: 409, code, detail });
  }
}

export class ContentTooLargeError extends ProblemError {
  constructor(code, detail) {
    super({ status: 413, code, detail });
  }
}

export class UnsupportedMediaError extends ProblemError {
  constructor(code, detail, cause) {
    super({ status: 415, code, detail, cause });
  }
}

export class RateLimitError extends ProblemError {
  constructor(code, detail, retryAfterMs) {
    super({ status: 429, code, detail, retryAfterSeconds: Math.ceil(retryAfterMs / 1000) });
  }
}

export class UnavailableError extends ProblemError {
  constructor(code, detail, cause) {
    super({ status: 503, code, detail, cause });
  }
}

/** Returns `record`, or throws the 404 that both a missing record and someone else's produce. */
export function requireRecord(record, recordType) {
  if (!record) throw new NotFoundError(`${recordType} not found`);
  return record;
}
