import { openRealtimeConnection } from '../realtimeClient';

function openConnection(createRealtimeToken) {
  return openRealtimeConnection({
    apiUrl: 'https://api.palier.example',
    authApi: { createRealtimeToken },
    onOpen: jest.fn(),
    onFrame: jest.fn(),
  });
}

async function createToken() {
  return { token: 'single-use' };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

it('connects over TLS with the realtime token', async () => {
  openConnection(createToken);

  await jest.advanceTimersByTimeAsync(0);

  expect(WebSocket).toHaveBeenCalledWith('wss://api.palier.example/ws?token=single-use');
});

it('doubles the delay between attempts, up to 30 seconds', async () => {
  const attemptSeconds = [];
  openConnection(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('server unavailable');
  });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('replaces a socket that has been silent for a minute', async () => {
  openConnection(createToken);

  await jest.advanceTimersByTimeAsync(61_000);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

it('opens no socket when it is closed while awaiting the token', async () => {
  const closeConnection = openConnection(createToken);

  closeConnection();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(WebSocket).not.toHaveBeenCalled();
});
