/** Logs the route pattern instead of the URL, whose query can hold a token or a signature. */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      });
    });
    next();
  };
}
