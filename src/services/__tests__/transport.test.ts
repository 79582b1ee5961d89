import { DeviceEventEmitter, NativeModules } from 'react-native';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { defaultTransport } from '../transport';

const nativeModule = NativeModules.WebSocketModule;

beforeAll(() => {
  globalThis.WebSocket = ReactNativeWebSocket;
});
beforeEach(() => jest.clearAllMocks());

function openSocket() {
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = defaultTransport.openSocket('wss://api.bydusk.test/live', handlers);
  const id = nativeModule.connect.mock.lastCall.at(-1);
  return { socket, finishHandshake: () => DeviceEventEmitter.emit('websocketOpen', { id }) };
}

it('closes an open socket', () => {
  const { socket, finishHandshake } = openSocket();
  finishHandshake();

  socket.close();

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

it('closes a connecting socket only after its handshake', () => {
  const { socket, finishHandshake } = openSocket();

  socket.close();
  expect(nativeModule.close).not.toHaveBeenCalled();

  finishHandshake();
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});
