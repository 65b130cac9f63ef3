import { countCharacters } from '../../utils/text';

export const ADDENDUM_LIMITS = { maxPhotoCount: 10, maxTextLength: 1000 };

/** Returns a key of `inspections:addendum.errors`, or null when `text` is valid. */
export function findAddendumTextError(text) {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return 'textRequired';
  if (characterCount > ADDENDUM_LIMITS.maxTextLength) return 'textTooLong';
  return null;
}
