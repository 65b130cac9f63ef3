import { publishSessionEvent } from '../realtime/events.js';

/** Delivers a push over the WebSocket of the session that registered the device. */
export function createSocketPushGateway(db) {
  return {
    sendPush({ device, message }) {
      return publishSessionEvent(db, {
        sessionIds: [device.sessionId],
        type: 'push',
        data: message,
      });
    },
  };
}
