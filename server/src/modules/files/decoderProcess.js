import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { ContentTooLargeError, ProblemError } from '../../errors.js';

const WORKER_URL = new URL('./decoder.worker.js', import.meta.url);
const TIMEOUT_MS = 60_000;
const WASM_PAGES_PER_MEGABYTE = 16;
// Stops a HEIC whose header understates the size of its tiles.
const MAX_WASM_MEGABYTES = 320;
// The kernel or a service manager sends these, so they are no evidence of a damaged image.
const EXTERNAL_SIGNALS = ['SIGKILL', 'SIGINT', 'SIGTERM'];

const limitConcurrency = pLimit(1);

async function runProcess(task) {
  const child = fork(WORKER_URL, {
    execArgv: [`--wasm-max-mem-pages=${MAX_WASM_MEGABYTES * WASM_PAGES_PER_MEGABYTE}`],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let reply;
  child.once('message', (message) => {
    reply = message;
  });
  await once(child, 'spawn');
  child.send(task);

  // The exit releases the memory, so the next task waits for it.
  const [exitCode, signal] = await once(child, 'close');
  if (reply) return reply;

  const detail = `decoder process ended with ${signal ?? exitCode} and no reply`;
  const hasTimedOut = child.killed;
  if (EXTERNAL_SIGNALS.includes(signal) && !hasTimedOut) {
    throw new ProblemError({ status: 500, code: 'internal_error', detail });
  }
  throw new Error(detail);
}

/**
 * Decodes the image at `task.path` in a new process, one image at a time, and resolves to its
 * variants. In a thread, glibc's allocator would keep the decoder's memory after the task.
 */
export async function runDecoderProcess(task) {
  const { file, error } = await limitConcurrency(() => runProcess(task));
  if (error?.code === 'image_too_large') throw new ContentTooLargeError(error.code, error.message);
  if (error) throw new Error(error.message);
  return file;
}
