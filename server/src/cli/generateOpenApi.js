import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { buildOpenApiDocument } from '../http/openApi.js';
import { routesByTag } from '../routes.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);
const MANIFEST_URL = new URL('../../package.json', import.meta.url);

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const { version } = JSON.parse(await readFile(MANIFEST_URL, 'utf8'));
const json = `${JSON.stringify(buildOpenApiDocument({ routesByTag, version }), null, 2)}\n`;

if (!options.check) {
  await writeFile(OUTPUT_URL, json);
} else if (json !== (await readFile(OUTPUT_URL, 'utf8'))) {
  console.error('server/openapi.json is outdated. Run "npm run generate:api".');
  process.exitCode = 1;
}
