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

/** Serves the API explorer and the inbox, and lets the browser preview call the API. */
export function createDevRouter({ inbox }) {
  const openApiDocument = buildOpenApiDocument({ routesByTag, version: 'dev' });

  const router = express.Router();
  router.use(cors({ exposedHeaders: ['Retry-After'] }));
  router.use('/dev/explorer', swaggerUi.serve, swaggerUi.setup(openApiDocument, EXPLORER_OPTIONS));
  router.get('/dev/inbox/:recipient', (request, response) => {
    response.json(inbox.listMessages(request.params.recipient));
  });
  return router;
}
