import { once } from 'node:events';
import { encodeVariants, MAX_IMAGE_EDGE_PIXELS } from './imageEncoding.js';

async function decodeImage({ path, isHeic, iccProfile, contentType }) {
  if (!isHeic) return encodeVariants(path, contentType);

  // Importing libheif compiles its WebAssembly module, which the other formats do not need.
  const { convertHeicToPng } = await import('./heicConversion.js');
  const png = await convertHeicToPng({ path, iccProfile, maxEdgePixels: MAX_IMAGE_EDGE_PIXELS });
  return encodeVariants(png, contentType);
}

// A service manager signals the whole process group, and the server then finishes its uploads.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const [task] = await once(process, 'message');
const reply = await decodeImage(task).then(
  (file) => ({ file }),
  ({ code, message }) => ({ error: { code, message } }),
);
process.send(reply, () => process.exit());
