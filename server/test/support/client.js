import supertest from 'supertest';
import { checkAgainstOpenApi } from './openApiCheck.js';
import { server } from './testServer.js';

function reportServerError(response) {
  if (response.status !== 500) return;
  const errorLine = server.logLines.findLast((line) => line.includes('request failed'));
  throw new Error(JSON.parse(errorLine).err.stack);
}

/** Returns a supertest agent whose every response is checked against openapi.json. */
export function createClient(token, baseUrl = server.url) {
  const agent = supertest
    .agent(baseUrl)
    .use((request) => request.expect(reportServerError).expect(checkAgainstOpenApi));
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export const anonymousApi = createClient();

export async function getBody(api, path) {
  const response = await api.get(path).expect(200);
  return response.body;
}

export async function listItems(api, path) {
  const page = await getBody(api, path);
  return page.items;
}

export async function createRecord(api, path, body) {
  const response = await api.post(path).send(body);
  if (response.status !== 201) throw new Error(`POST ${path} answered ${response.text}`);
  return response.body;
}

export function listInvalidFields(response) {
  return response.body.errors.map((error) => error.field);
}
