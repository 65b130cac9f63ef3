// The minimum length skips a greeting or an abbreviation, such as "Hello!" or "Apt. 3".
const FIRST_SENTENCE_PATTERN = /^(.{16,}?) ?[.!](?: |$)/u;

/** A report has no title, so lists show its first sentence. */
export function getIncidentTitle(text) {
  const singleLine = text.replace(/\s+/g, ' ');
  return singleLine.match(FIRST_SENTENCE_PATTERN)?.[1] ?? singleLine;
}
