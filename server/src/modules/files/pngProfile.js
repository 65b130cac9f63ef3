import { crc32, deflateSync } from 'node:zlib';

// The PNG signature and the IHDR chunk, which must come first.
const PNG_HEADER_BYTES = 33;
// The profile's name, its NUL terminator, and compression method 0.
const PROFILE_PREFIX = Buffer.from('icc\0\0');

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/**
 * Declares that the pixels of `png` are in `iccProfile` by inserting an iCCP chunk.
 * sharp's `withIccProfile` cannot do this, because it also converts the pixels.
 */
export function assignPngProfile(png, iccProfile) {
  const chunkData = Buffer.concat([PROFILE_PREFIX, deflateSync(iccProfile)]);
  const chunkTypeAndData = Buffer.concat([Buffer.from('iCCP'), chunkData]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    encodeUint32(chunkData.length),
    chunkTypeAndData,
    encodeUint32(crc32(chunkTypeAndData)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}
