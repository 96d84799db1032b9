import { convertApiError, OFFLINE_ERROR } from '@/api/errors';
import type { Acknowledgements, ClientEvents, ServerEvents } from '@/api/generated';
import type { SocketClient, SocketHandlers } from '@/api/socket';

import { buildMessage } from '../factories/communities';

type EventName = keyof ClientEvents;
type Stubs = {
  [Name in EventName]: (
    payload: ClientEvents[Name],
  ) => Acknowledgements[Name] | Promise<Acknowledgements[Name]>;
};

/** Connects at once, and by default accepts every join and message. */
export function createFakeSocket() {
  const stubs: Stubs = {
    join: () => ({ data: { can_send: true }, error: null }),
    message: (input) => ({ data: buildMessage({ ...input, author: null, is_own: true }), error: null }),
  };
  const requests: { [Name in EventName]: ClientEvents[Name][] } = { join: [], message: [] };
  let handlers: SocketHandlers | null = null;
  let isReachable = true;

  const isConnected = () => handlers !== null && isReachable;
  const reportStatus = () => (isReachable ? handlers?.onConnect() : handlers?.onFailure());

  const client: SocketClient = {
    connect(newHandlers) {
      handlers = newHandlers;
      reportStatus();
    },

    disconnect() {
      handlers = null;
    },

    async sendRequest(name, payload) {
      if (!isConnected()) {
        throw OFFLINE_ERROR;
      }
      requests[name].push(payload);
      const { data, error } = await stubs[name](payload);
      if (error) {
        throw convertApiError(error);
      }
      return data!;
    },
  };

  return {
    ...client,
    isConnected,

    getRequests: <Name extends EventName>(name: Name) => requests[name],

    stub<Name extends EventName>(name: Name, stub: Stubs[Name]) {
      stubs[name] = stub;
    },

    /** Like the server, this drops the event while the device is disconnected. */
    emitEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
      if (isReachable) {
        handlers?.events[name](payload);
      }
    },

    setReachable(value: boolean) {
      isReachable = value;
      reportStatus();
    },
  };
}
