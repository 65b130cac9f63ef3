import { countCharacters } from '../../utils/text';

export const INCIDENT_LIMITS = { maxPhotoCount: 5, minTextLength: 3, maxTextLength: 500 };

function findTextError(text) {
  const characterCount = countCharacters(text);
  if (characterCount < INCIDENT_LIMITS.minTextLength) return 'textTooShort';
  if (characterCount > INCIDENT_LIMITS.maxTextLength) return 'textTooLong';
  return null;
}

/** Returns each field's error as a key of `incidents:form.errors`, or null when it is valid. */
export function validateIncident({ text, photoCount }) {
  return { photos: photoCount === 0 ? 'photoRequired' : null, text: findTextError(text) };
}
