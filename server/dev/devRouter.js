import cors from 'cors';
import express from 'express';
import swaggerUi from 'swagger-ui-express';
import { buildOpenApiDocument } from '../src/http/openApi.js';
import { routesByTag } from '../src/routes.js';
import { API_KEYS } from './seed/logins.js';

const EXPLORER_OPTIONS = {
  customSiteTitle: 'Palier API explorer',
  swaggerOptions: {
    docExpansion: 'none',
    validatorUrl: null,
    preauthorizeApiKey: { authDefinitionKey: 'apiKey', apiKeyValue: API_KEYS.tilleul },
  },
};

/** Serves the API explorer, the inbox and the checkout, and lets the preview call the API. */
export function createDevRouter({ inbox, fakePaymentProvider }) {
  const openApiDocument = buildOpenApiDocument({ routesByTag, version: 'dev' });

  const router = express.Router();
  router.use(cors({ exposedHeaders: ['Retry-After'] }));
  router.use('/dev/explorer', swaggerUi.serve, swaggerUi.setup(openApiDocument, EXPLORER_OPTIONS));
  router.get('/dev/inbox/:recipient', (request, response) => {
    response.json(inbox.listMessages(request.params.recipient));
  });
  router.use(fakePaymentProvider.checkoutRouter);
  return router;
}
