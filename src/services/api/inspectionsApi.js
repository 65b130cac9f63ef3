export function createInspectionsApi() {
  return {};
}
