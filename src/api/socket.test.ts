import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { advanceClock, installFakeClock } from '@test/fakes/fakeClock';

import { createSocketClient, type ServerEventHandlers } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

installFakeClock();

const JOIN_INPUT = { channel_id: 'channel' };

function connectClient(apiUrl = 'https://api.example.com') {
  const emitter = new EventEmitter();
  const socket = Object.assign(emitter, {
    active: true,
    connected: true,
    connect: jest.fn(),
    disconnect: () => emitter.emit('disconnect'),
    off: () => emitter.removeAllListeners(),
    emitWithAck: jest.fn(),
    io: { engine: { close: jest.fn() } },
  });
  const createSocket = (io as jest.Mock).mockReturnValue(socket);
  const handlers = {
    getToken: jest.fn(() => 'first-token'),
    onConnect: jest.fn(),
    onFailure: jest.fn(),
    onTokenRejected: jest.fn(),
    events: {} as ServerEventHandlers,
  };
  const client = createSocketClient(apiUrl);
  client.connect(handlers);
  const [url, options] = createSocket.mock.lastCall;

  function refuseConnection(code: string) {
    options.auth(() => {});
    socket.active = false;
    socket.emit('connect_error', { data: { code } });
  }

  return { client, socket, handlers, url, options, refuseConnection };
}

describe('connecting', () => {
  it('uses only the websocket transport', () => {
    expect(connectClient().options.transports).toEqual(['websocket']);
  });

  it('keeps a path prefix of apiUrl out of the namespace', () => {
    const { url, options } = connectClient('https://example.com/api/');

    expect([url, options.path]).toEqual(['https://example.com', '/api/socket.io']);
  });

  it('authenticates a reconnect with the renewed token', () => {
    const { handlers, options } = connectClient();
    const sendCredentials = jest.fn();

    handlers.getToken.mockReturnValue('renewed-token');
    options.auth(sendCredentials);

    expect(sendCredentials).toHaveBeenCalledWith({ token: 'renewed-token' });
  });

  it('tries again after the server refuses the connection', async () => {
    const { socket, refuseConnection } = connectClient();

    refuseConnection('service_unavailable');
    await advanceClock(15_000);

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['unauthorized', [['first-token']]],
    ['rate_limited', []],
  ])('reports a rejected token only for the matching refusal: %s', (code, expectedCalls) => {
    const { handlers, refuseConnection } = connectClient();

    refuseConnection(code);

    expect(handlers.onTokenRejected.mock.calls).toEqual(expectedCalls);
  });

  it('cancels a scheduled attempt on disconnect', async () => {
    const { client, socket, refuseConnection } = connectClient();
    refuseConnection('rate_limited');

    client.disconnect();
    await advanceClock(60_000);

    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('does not report a deliberate disconnect as a failure', () => {
    const { client, handlers } = connectClient();

    client.disconnect();

    expect(handlers.onFailure).not.toHaveBeenCalled();
  });
});

describe('sendRequest', () => {
  it('rejects without buffering while disconnected', async () => {
    const { client, socket } = connectClient();
    socket.connected = false;

    await expect(client.sendRequest('join', JOIN_INPUT)).rejects.toMatchObject({ code: 'offline' });

    expect(socket.emitWithAck).not.toHaveBeenCalled();
  });

  it('restarts the connection after a timeout', async () => {
    const { client, socket } = connectClient();
    socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

    await expect(client.sendRequest('join', JOIN_INPUT)).rejects.toMatchObject({ code: 'offline' });

    expect(socket.io.engine.close).toHaveBeenCalled();
  });

  it('restarts the connection when its token is no longer valid', async () => {
    const { client, socket } = connectClient();
    socket.emitWithAck.mockResolvedValue({ data: null, error: { code: 'unauthorized', message: '' } });

    await expect(client.sendRequest('join', JOIN_INPUT)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(socket.io.engine.close).toHaveBeenCalled();
  });
});
