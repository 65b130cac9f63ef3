// An 8 × 6 PNG of one color.
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWPoWHUGK2IYSAkA+UtfobmqPYEAAAAASUVORK5CYII=';

/** A file for `phone.mediaPicker.queueFiles`. */
export function createPhotoFile(fields) {
  return {
    name: 'leak.png',
    contentType: 'image/png',
    content: Buffer.from(PNG_BASE64, 'base64'),
    ...fields,
  };
}
