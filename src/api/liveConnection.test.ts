import {focusManager, onlineManager} from '@tanstack/react-query';
import {createLiveConnection, type LiveConnection} from './liveConnection';

jest.mock('./tokenRefresh', () => ({
  getAccessToken: async (rejectedToken?: string) =>
    rejectedToken ? 'renewed-token' : 'token',
}));

class FakeWebSocket {
  onopen?(): void;
  onmessage?(event: {data: string}): void;
  onclose?(event: {code: number}): void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

const handlers = {onReady: jest.fn(), onChange: jest.fn(), onPoll: jest.fn()};
let sockets: FakeWebSocket[];
let connection: LiveConnection;
let unsubscribe: () => void;

const getSocket = () => sockets.at(-1) as FakeWebSocket;
const receiveMessage = (type: string) =>
  getSocket().onmessage?.({data: JSON.stringify({type})});
const receiveClose = (code = 1006) => getSocket().onclose?.({code});

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  sockets = [];
  connection = createLiveConnection(
    {clinicId: 'clinic', membershipId: 'membership'},
    handlers,
  );
  unsubscribe = connection.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  receiveMessage('ready');
});

afterEach(() => unsubscribe());

it('shares one socket until the last listener leaves', async () => {
  connection.subscribe(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(1);
  expect(connection.getMode()).toBe('live');
});

it('polls every 5 seconds, only without a socket', async () => {
  await jest.advanceTimersByTimeAsync(10_000);
  receiveClose();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handlers.onPoll).toHaveBeenCalledTimes(2);
});

it('reports ready again after reconnecting', async () => {
  receiveClose();
  await jest.advanceTimersByTimeAsync(1_000);
  receiveMessage('ready');

  expect(handlers.onReady).toHaveBeenCalledTimes(2);
});

it.each([
  [0, 1_000],
  [1, 2_000],
])(
  'with jitter %i, retries a second failure after %i ms',
  async (jitter, expectedDelay) => {
    receiveClose();
    await jest.advanceTimersByTimeAsync(1_000);
    jest.spyOn(Math, 'random').mockReturnValue(jitter);

    receiveClose();

    await jest.advanceTimersByTimeAsync(expectedDelay - 1);
    expect(sockets).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(sockets).toHaveLength(3);
  },
);

it('renews a rejected access token', async () => {
  receiveClose(4401);
  await jest.advanceTimersByTimeAsync(1_000);
  getSocket().onopen?.();

  expect(getSocket().send).toHaveBeenCalledWith(
    expect.stringContaining('renewed-token'),
  );
});

it('stays live while pings are answered', async () => {
  await jest.advanceTimersByTimeAsync(15_000);
  receiveMessage('pong');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getSocket().send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(connection.getMode()).toBe('live');
});

it('falls back to polling when a ping is not answered', async () => {
  await jest.advanceTimersByTimeAsync(25_000);

  expect(connection.getMode()).toBe('polling');
});

it('closes the socket and does not poll in the background', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
  expect(getSocket().close).toHaveBeenCalled();
  expect(handlers.onPoll).not.toHaveBeenCalled();
});

it('connects at once on returning to the foreground', async () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});
