const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

// The jitter spreads the reconnections that follow a server restart.
function computeRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket open, reconnecting with exponential backoff. Events are not replayed, so
 * `onOpen` must refetch. Returns the function that closes the connection for good.
 */
export function openRealtimeConnection({ apiUrl, authApi, onOpen, onFrame }) {
  let socket = null;
  let timer = null;
  let failureCount = 0;
  let isClosed = false;

  function releaseSocket() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    releaseSocket();
    if (isClosed) return;
    timer = setTimeout(connectSocket, computeRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function restartIdleTimeout() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function openSocket({ token }) {
    if (isClosed) return;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`);
    socket.onopen = () => {
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = (event) => {
      restartIdleTimeout();
      onFrame(JSON.parse(event.data));
    };
    socket.onclose = scheduleReconnect;
    restartIdleTimeout();
  }

  function connectSocket() {
    authApi.createRealtimeToken().then(openSocket, scheduleReconnect);
  }

  connectSocket();
  return () => {
    isClosed = true;
    releaseSocket();
  };
}
