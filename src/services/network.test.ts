import { addNetworkStateListener } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it('reports only the events that change isConnected', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const [emitEvent] = jest.mocked(addNetworkStateListener).mock.calls[0];

  [true, true, false, false, true].forEach((isConnected) => emitEvent({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
