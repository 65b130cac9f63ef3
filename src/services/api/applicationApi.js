export function createApplicationApi() {
  return {};
}
