import express from 'express';
import helmet from 'helmet';
import { NotFoundError } from './errors.js';
import { createErrorHandler } from './http/errorHandler.js';
import { mountRoute } from './http/mountRoute.js';
import { createRequestLogger } from './http/requestLogger.js';
import { routesByTag } from './routes.js';

/**
 * @param {{ config, db, autocommitDb, clock, logger, mailer, fileStore, paymentProvider, pushGateway }} dependencies
 */
export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  // Responses are private and never cached, so an ETag would only cost a hash per request.
  app.disable('etag');

  app.use(createRequestLogger(dependencies));
  app.use(helmet());
  for (const route of Object.values(routesByTag).flat()) {
    mountRoute(app, dependencies, route);
  }
  app.use((request) => {
    throw new NotFoundError(`no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies));
  return app;
}
