export function createNotificationsApi() {
  return {};
}
