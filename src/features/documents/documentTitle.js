/** An inspection's stored title is in the landlord's language, so the app names it itself. */
export function getDocumentTitle({ title, inspection }, t) {
  return inspection ? t(`inspections:kind.${inspection.kind}`) : title;
}
