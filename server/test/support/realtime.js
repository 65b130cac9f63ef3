import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { server } from './testServer.js';

const FRAME_TIMEOUT_MS = 10_000;
const RECONNECT_OPTIONS = { timeout: 20_000, interval: 500 };

export async function createRealtimeToken(user) {
  const response = await user.api.post('/auth/realtime-token').expect(200);
  return response.body.token;
}

export async function openSocket(token, { baseUrl = server.url, ...options } = {}) {
  const socket = new WebSocket(`${baseUrl}/ws?token=${token}`, options);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  function findFrame(type) {
    expect(frames.map((frame) => frame.type)).toContain(type);
    return frames.find((frame) => frame.type === type);
  }

  return {
    frames,
    stopReading: () => socket.pause(),
    waitForFrame: (type) => vi.waitFor(() => findFrame(type), FRAME_TIMEOUT_MS),
    waitForClose: () => closeCode,
  };
}

export async function connectRealtime(user, options) {
  return openSocket(await createRealtimeToken(user), options);
}

/** Retries until the server accepts the socket. */
export function reconnectRealtime(user, options) {
  return vi.waitFor(() => connectRealtime(user, options), RECONNECT_OPTIONS);
}
