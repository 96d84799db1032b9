import { io, type Socket } from 'socket.io-client';

import { convertApiError, OFFLINE_ERROR } from './errors';
import type { Acknowledgements, ApiError, ClientEvents, ServerEvents } from './generated';

export type ServerEventHandlers = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };

export interface SocketHandlers {
  /** Read for each connection attempt, so that a reconnect uses a renewed token. */
  getToken: () => string | null;
  onConnect: () => void;
  /** The connection was lost or an attempt failed. The client keeps trying. */
  onFailure: () => void;
  onTokenRejected: (token: string) => void;
  events: ServerEventHandlers;
}

export interface SocketClient {
  /** Replaces the current connection, and starts without waiting for its backoff. */
  connect: (handlers: SocketHandlers) => void;
  /** Rejects the pending requests. No handler is called afterwards. */
  disconnect: () => void;
  /** Resolves with the data of the acknowledgement. Rejects with a RequestError. */
  sendRequest: <Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ) => Promise<NonNullable<Acknowledgements[Name]['data']>>;
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const UNAUTHORIZED_CODE = 'unauthorized';

export function createSocketClient(apiUrl: string): SocketClient {
  let currentSocket: Socket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(retryTimer);
    currentSocket?.off().disconnect();
    currentSocket = null;
  }

  function connect({ getToken, onConnect, onFailure, onTokenRejected, events }: SocketHandlers): void {
    disconnect();
    let token: string | null = null;
    // socket.io would read a path in its URL as a namespace.
    const { origin, pathname } = new URL(`${apiUrl.replace(/\/$/, '')}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      transports: ['websocket'],
      forceNew: true,
      ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      auth: (sendCredentials) => {
        token = getToken();
        sendCredentials({ token });
      },
    });
    currentSocket = socket;

    function handleFailure(): void {
      // socket.io retries with backoff after a network failure, but not after a refusal by the server.
      if (!socket.active) {
        retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
      }
      onFailure();
    }

    socket.on('connect', onConnect);
    socket.on('disconnect', handleFailure);
    socket.on('connect_error', (error: Error & { data?: ApiError }) => {
      handleFailure();
      if (error.data?.code === UNAUTHORIZED_CODE && token !== null) {
        onTokenRejected(token);
      }
    });
    for (const [name, handleEvent] of Object.entries(events)) {
      socket.on(name, handleEvent);
    }
  }

  const sendRequest: SocketClient['sendRequest'] = async (name, payload) => {
    const socket = currentSocket;
    // socket.io would buffer the event and send it whenever the connection returns.
    if (!socket?.connected) {
      throw OFFLINE_ERROR;
    }
    const { data, error } = await socket.emitWithAck<string>(name, payload).catch(() => {
      // A timeout usually means a dead connection, which the ping timeout would detect much later.
      if (socket.connected) {
        socket.io.engine.close();
      }
      throw OFFLINE_ERROR;
    });
    if (error?.code === UNAUTHORIZED_CODE) {
      // The next handshake either replaces an outdated token or reports the revoked session.
      socket.io.engine.close();
    }
    if (error) {
      throw convertApiError(error);
    }
    return data;
  };

  return { connect, disconnect, sendRequest };
}
