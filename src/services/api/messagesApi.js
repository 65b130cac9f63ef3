export function createMessagesApi() {
  return {};
}
