export const HEARTBEAT_INTERVAL_MS = 25_000;

const HEARTBEAT_FRAME = JSON.stringify({ type: 'heartbeat', data: {} });

/** Terminates `socket` when it leaves a ping unanswered for one interval. */
export function startHeartbeat(socket) {
  let isPongPending = false;

  const timer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
    // React Native does not expose pings, so the app detects a dead connection by this frame.
    socket.send(HEARTBEAT_FRAME);
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.on('close', () => clearInterval(timer));
}
