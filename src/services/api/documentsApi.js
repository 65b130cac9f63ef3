export function createDocumentsApi() {
  return {};
}
