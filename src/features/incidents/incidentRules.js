import { countCharacters } from '../../utils/text';

export const INCIDENT_LIMITS = {
  maxPhotoCount: 5,
  minTextLength: 3,
  maxTextLength: 500,
  maxAvailabilityLength: 200,
};
export const RATING_LIMITS = { maxScore: 5, maxCommentLength: 1000 };

function findTextError(text) {
  const characterCount = countCharacters(text);
  if (characterCount < INCIDENT_LIMITS.minTextLength) return 'textTooShort';
  if (characterCount > INCIDENT_LIMITS.maxTextLength) return 'textTooLong';
  return null;
}

/** Returns each field's error as a key of `incidents:form.errors`, or null when it is valid. */
export function validateIncident({ text, availability, photoCount }) {
  const isAvailabilityTooLong =
    countCharacters(availability) > INCIDENT_LIMITS.maxAvailabilityLength;
  return {
    photos: photoCount === 0 ? 'photoRequired' : null,
    text: findTextError(text),
    availability: isAvailabilityTooLong ? 'availabilityTooLong' : null,
  };
}
