export function createIncidentsApi() {
  return {};
}
