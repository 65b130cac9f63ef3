import { once } from 'node:events';
import { encodeVariants, MAX_IMAGE_EDGE_PIXELS } from './imageEncoding.js';

async function decodeImage({ path, isHeic, iccProfile, contentType }) {
  if (!isHeic) return encodeVariants(path, contentType);

  // Importing libheif compiles its WebAssembly module, which the other formats do not need.
  const { convertHeicToPng } = await import('./heicConversion.js');
  const png = await convertHeicToPng({ path, iccProfile, maxEdgePixels: MAX_IMAGE_EDGE_PIXELS });
  return encodeVariants(png, contentType);
}

async function buildReply(task) {
  try {
    return { file: await decodeImage(task) };
  } catch (error) {
    // An Error would lose its `code` on the way to the parent process.
    return { error: { code: error.code, message: error.message } };
  }
}

// A service manager signals the whole process group, and the server then finishes its uploads.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const [task] = await once(process, 'message');
process.send(await buildReply(task), () => process.exit());
