export function createResidenceApi() {
  return {};
}
