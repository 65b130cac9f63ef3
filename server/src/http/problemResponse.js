import { STATUS_CODES } from 'node:http';

/** Returns the status, headers and body that report a `ProblemError`. */
export function buildProblemResponse({ status, code, message, invalidFields, retryAfterSeconds }) {
  const headers = { 'Content-Type': 'application/problem+json' };
  if (status === 401) headers['WWW-Authenticate'] = 'Bearer';
  if (retryAfterSeconds) headers['Retry-After'] = String(retryAfterSeconds);

  const title = STATUS_CODES[status];
  return { status, headers, body: { title, status, code, detail: message, errors: invalidFields } };
}

/** Answers an upgrade request, which has no response object, and closes its connection. */
export function refuseUpgrade(connection, problem) {
  const { status, headers, body } = buildProblemResponse(problem);
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    '',
    JSON.stringify(body),
  ];
  // Without destroy, a client that never closes its side would keep the socket open.
  connection.end(lines.join('\r\n'), () => connection.destroy());
}
