const { fetch: nodeFetch, WebSocket: NodeWebSocket } = globalThis.nodeNetworkApis;

const sockets = new Set();
const connectionListeners = new Set();
const interceptors = new Map();
const heldRequestResolvers = [];
let isConnected = true;

function failRequest() {
  throw new TypeError('fetch failed');
}

// A request that never settled would keep axios's timeout, and with it Jest, running.
function waitUntilReset() {
  return new Promise((resolve) => heldRequestResolvers.push(resolve)).then(failRequest);
}

async function fetchThroughPhoneNetwork(request, options) {
  // The app's axios passes a Request. The tests' own calls pass a URL and are never affected.
  if (typeof request === 'string') return nodeFetch(request, options);
  if (!isConnected) failRequest();

  const requestLine = `${request.method} ${new URL(request.url).pathname}`;
  network.requestLines.push(requestLine);
  const sendRequest = () => nodeFetch(request, options);
  return interceptors.get(requestLine)?.(sendRequest) ?? sendRequest();
}

class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    // Unlike a phone's WebSocket, ws throws when 'error' has no listener.
    this.on('error', () => sockets.delete(this));
    this.on('close', () => sockets.delete(this));
  }
}

/** The phone's network. A request line reads "GET /home". */
export const network = {
  globals: { fetch: fetchThroughPhoneNetwork, WebSocket: PhoneWebSocket },
  requestLines: [],
  countRequests: (requestLine) =>
    network.requestLines.filter((line) => line === requestLine).length,
  hasOpenSocket: () => [...sockets].some((socket) => socket.readyState === socket.OPEN),
  dropSockets: () => sockets.forEach((socket) => socket.terminate()),

  subscribe(listener) {
    connectionListeners.add(listener);
    listener(isConnected);
    return () => connectionListeners.delete(listener);
  },
  setConnected(value) {
    isConnected = value;
    if (!isConnected) network.dropSockets();
    connectionListeners.forEach((listener) => listener(isConnected));
  },
  /** `interceptor(sendRequest)` returns the Response, until `restore`. */
  intercept: (requestLine, interceptor) => interceptors.set(requestLine, interceptor),
  restore: (requestLine) => interceptors.delete(requestLine),
  holdRequest: (requestLine) => network.intercept(requestLine, waitUntilReset),
  /** Returns the function that lets the delayed requests, and later ones, reach the server. */
  delayRequests(requestLine) {
    let releaseRequests;
    const release = new Promise((resolve) => {
      releaseRequests = resolve;
    });
    network.intercept(requestLine, (sendRequest) => release.then(sendRequest));
    return releaseRequests;
  },

  answerWithProblem(requestLine, { status, code }) {
    network.intercept(requestLine, () => Response.json({ code }, { status }));
  },
  /** The server handles the request, and the app never receives the response. */
  loseResponse: (requestLine) =>
    network.intercept(requestLine, (sendRequest) => sendRequest().then(failRequest)),

  reset() {
    isConnected = true;
    interceptors.clear();
    heldRequestResolvers.splice(0).forEach((resolve) => resolve());
    network.requestLines = [];
  },
};
