// The browser preview serves Skia's WebAssembly build itself instead of loading it from a CDN.
import { cp } from 'node:fs/promises';

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  await cp(`node_modules/canvaskit-wasm/bin/full/${fileName}`, `dev/public/${fileName}`);
}
