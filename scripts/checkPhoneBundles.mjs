// Checks the exported Hermes bundles: their size, and that they hold no development code.
import { readFile, stat } from 'node:fs/promises';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\/|\/react-native-web\//;

async function readJson(path) {
  return JSON.parse(await readFile(path, 'utf8'));
}

const { fileMetadata } = await readJson('dist/metadata.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = await stat(`dist/${bundle}`);
  const { sources } = await readJson(`dist/${bundle}.map`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}
