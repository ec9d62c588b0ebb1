/** One connection to /ws/flow, with its heartbeat. */
import type {AppointmentRead} from './generated/api.schemas';
import {httpClient, REQUEST_TIMEOUT_MS} from './httpClient';
import type {RequestScope} from './sendRequest';

const PING_INTERVAL_MS = 15_000;
// The server closes with 4000 plus the HTTP status of its error.
const UNAUTHORIZED_CLOSE_CODES: (number | undefined)[] = [4401, 4403];

// OpenAPI does not describe sockets, so these are not generated.
type ServerMessage =
  | {type: 'ready' | 'pong'}
  | {type: 'appointment_changed'; appointment: AppointmentRead};

export interface FlowSocketHandlers {
  /** Every later change will arrive. Called again if the server may have missed one. */
  onReady(): void;
  onChange(appointment: AppointmentRead): void;
  onFailure(isUnauthorized: boolean): void;
}

/** Returns a function that closes the socket, after which no handler is called. */
export const openFlowSocket = (
  credentials: RequestScope & {accessToken: string},
  handlers: FlowSocketHandlers,
): (() => void) => {
  const url = httpClient.getUri({url: '/ws/flow'}).replace(/^http/, 'ws');
  const socket = new WebSocket(url);
  let timer: ReturnType<typeof setTimeout>;

  const closeSocket = (): void => {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };

  const reportFailure = (closeCode?: number): void => {
    closeSocket();
    handlers.onFailure(UNAUTHORIZED_CLOSE_CODES.includes(closeCode));
  };

  // A mobile network can drop a connection without closing it.
  const startResponseTimeout = (): void => {
    timer = setTimeout(() => reportFailure(), REQUEST_TIMEOUT_MS);
  };

  const sendPing = (): void => {
    socket.send(JSON.stringify({type: 'ping'}));
    startResponseTimeout();
  };

  socket.onopen = () => socket.send(JSON.stringify(credentials));
  socket.onclose = event => reportFailure(event.code);
  socket.onmessage = event => {
    clearTimeout(timer);
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
    const message: ServerMessage = JSON.parse(event.data);
    if (message.type === 'ready') {
      handlers.onReady();
    } else if (message.type === 'appointment_changed') {
      handlers.onChange(message.appointment);
    }
  };
  startResponseTimeout();
  return closeSocket;
};
