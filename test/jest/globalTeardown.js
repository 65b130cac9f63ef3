export default function stopTestServer() {
  return globalThis.stopTestServer();
}
