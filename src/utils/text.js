const MAX_INITIAL_COUNT = 2;

export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, MAX_INITIAL_COUNT)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}

/** Counts as the server does: Unicode code points of the trimmed text. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Joins the parts that are present: "Kitchen · 6 Jan". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatLeaseName(lease) {
  return joinDetails(lease.residenceName, lease.unitLabel);
}
