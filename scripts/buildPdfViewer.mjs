// Bundles pdf-viewer/ and pdf.js into the single HTML asset that the app's WebView loads.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'assets/generated';

const { outputFiles } = await build({
  entryPoints: ['pdf-viewer/viewer.js'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  minify: true,
  write: false,
  format: 'esm',
  target: ['safari16.4', 'chrome103'],
  loader: { '.pfb': 'binary', '.svg': 'dataurl', '.gif': 'dataurl' },
  logLevel: 'error',
});

function getOutputText(extension) {
  return outputFiles.find((file) => file.path.endsWith(extension)).text;
}

// Replacer functions keep "$" in the bundles from being read as a substitution pattern.
const html = (await readFile('pdf-viewer/page.html', 'utf8'))
  .replace('<!-- style -->', () => `<style>${getOutputText('.css')}</style>`)
  .replace('<!-- script -->', () => `<script type="module">${getOutputText('.js')}</script>`);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(`${OUTPUT_DIRECTORY}/pdf-viewer.html`, html);
