import { EventEmitter } from 'node:events';
import { WebSocketServer } from 'ws';
import { RateLimitError, UnauthorizedError, UnavailableError } from '../errors.js';
import { refuseUpgrade } from '../http/problemResponse.js';
import { redeemRealtimeToken } from '../modules/sessions/sessions.service.js';
import { EventListener } from './eventListener.js';
import { SESSION_ENDED_EVENT } from './events.js';
import { HEARTBEAT_INTERVAL_MS, startHeartbeat } from './heartbeat.js';

const CLOSE_CODE_SERVICE_RESTART = 1012;
const CLOSE_CODE_SESSION_ENDED = 4401;
// A suspended phone never answers a close frame, and would delay the shutdown.
const CLOSE_TIMEOUT_MS = 2000;
const MAX_INCOMING_FRAME_BYTES = 1024;
const MAX_SOCKET_COUNT_PER_USER = 20;

/** Serves `/ws` on `httpServer` and forwards the events that any replica publishes. */
export async function startRealtimeServer(dependencies, httpServer) {
  const { logger } = dependencies;
  const eventListener = new EventListener(dependencies);
  // Event names are user ids and session ids.
  const subscriptions = new EventEmitter().setMaxListeners(0);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    closeTimeout: CLOSE_TIMEOUT_MS,
    maxPayload: MAX_INCOMING_FRAME_BYTES,
  });

  function subscribeSocket(socket, { userId, sessionId }) {
    function sendFrame(frame) {
      if (frame.type === SESSION_ENDED_EVENT) socket.close(CLOSE_CODE_SESSION_ENDED);
      else socket.send(JSON.stringify(frame));
    }

    subscriptions.on(userId, sendFrame).on(sessionId, sendFrame);
    socket.on('close', () => subscriptions.off(userId, sendFrame).off(sessionId, sendFrame));
    socket.on('error', (error) => logger.warn(`socket failed: ${error.message}`));
    startHeartbeat(socket);
  }

  /** Returns the problem that refuses the socket, or null. */
  function findUpgradeProblem(subscriber) {
    if (!subscriber) return new UnauthorizedError('token is unknown, used or expired');
    if (!eventListener.isConnected) {
      return new UnavailableError('realtime_unavailable', 'event listener is disconnected');
    }
    if (subscriptions.listenerCount(subscriber.userId) >= MAX_SOCKET_COUNT_PER_USER) {
      const detail = `user already has ${MAX_SOCKET_COUNT_PER_USER} open sockets`;
      return new RateLimitError('rate_limited', detail, HEARTBEAT_INTERVAL_MS);
    }
    return null;
  }

  async function upgradeConnection(request, connection, head) {
    const token = new URLSearchParams(request.url.split('?')[1]).get('token');
    const subscriber = token && (await redeemRealtimeToken(dependencies, { token }));

    const problem = findUpgradeProblem(subscriber);
    if (problem) {
      refuseUpgrade(connection, problem);
      return;
    }
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      subscribeSocket(socket, subscriber);
    });
  }

  function closeAllSockets() {
    socketServer.clients.forEach((socket) => socket.close(CLOSE_CODE_SERVICE_RESTART));
  }

  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', (error) => logger.warn(`upgrade failed: ${error.message}`));
    upgradeConnection(request, connection, head).catch((error) => connection.destroy(error));
  });
  eventListener.on('event', ({ recipientId, frame }) => subscriptions.emit(recipientId, frame));
  // Events are lost while the listener is down. Clients refetch when they reconnect.
  eventListener.on('disconnect', closeAllSockets);
  await eventListener.connect();

  return {
    async stop() {
      await eventListener.close();
      closeAllSockets();
    },
  };
}
