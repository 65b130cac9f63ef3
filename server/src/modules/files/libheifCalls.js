// libheif-js's classes decode whole images only, so tiles are read through its C API. A C function
// writes its results to output pointers, and this module reads them from the WebAssembly memory.
import { range } from 'es-toolkit';
import libheif from 'libheif-js/wasm-bundle.js';

export { libheif };

// An integer, an enum value and a pointer each take one word.
const WORD_BYTES = 4;
// A `heif_error` is a code, a subcode and a pointer to a message.
const ERROR_WORD_COUNT = 3;
export const OUTPUT_WORD_COUNT = 32;

// Each call is read before the next one starts, so all calls share these two buffers.
const ERROR_POINTER = libheif._malloc(ERROR_WORD_COUNT * WORD_BYTES);
export const OUTPUT_POINTER = libheif._malloc(OUTPUT_WORD_COUNT * WORD_BYTES);

function readWords(pointer, wordCount) {
  const startIndex = pointer / WORD_BYTES;
  return [...libheif.HEAPU32.subarray(startIndex, startIndex + wordCount)];
}

/** Returns a pointer to each of the first `wordCount` output words. */
export function listOutputPointers(wordCount) {
  return range(wordCount).map((index) => OUTPUT_POINTER + index * WORD_BYTES);
}

/** Returns the first `wordCount` words that the last call wrote at OUTPUT_POINTER. */
export function readOutputWords(wordCount = OUTPUT_WORD_COUNT) {
  return readWords(OUTPUT_POINTER, wordCount);
}

/** Calls the C function `name`, which returns a `heif_error`, and throws when it fails. */
export function callOrThrow(name, parameters) {
  // WebAssembly returns a struct through a pointer that precedes the declared parameters.
  libheif[`_${name}`](ERROR_POINTER, ...parameters);

  const [code, subcode] = readWords(ERROR_POINTER, ERROR_WORD_COUNT);
  if (code !== 0) throw new Error(`${name} failed with code ${code} and subcode ${subcode}`);
}
