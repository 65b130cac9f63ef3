export function PushHandler() {
  return null;
}
