import {DeviceEventEmitter, NativeModules} from 'react-native';

// As on iOS, which reports no `isInternetReachable` and so triggers NetInfo's own polling.
const ONLINE_STATE = {type: 'wifi', isConnected: true};

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ONLINE_STATE,
};
// Loaded after the native module exists, because the library looks it up on import.
const {createDeviceNetwork} = jest.requireActual(
  '../../src/device/deviceNetwork',
);

test('reports the connection without sending a request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));

  expect(await createDeviceNetwork().isConnected()).toBe(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('notifies a subscriber only when connectivity changes', async () => {
  const network = createDeviceNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  await network.isConnected();

  for (const state of [
    {type: 'cellular', isConnected: true},
    {type: 'none', isConnected: false},
    ONLINE_STATE,
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
