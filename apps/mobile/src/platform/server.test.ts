import { addNetworkStateListener } from 'expo-network';
import { onConnectionChange } from './server';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('a connection that is reported again, as Android does for its signal strength, is no change', () => {
  const listener = jest.fn();
  onConnectionChange(listener);
  const [report] = addNetworkStateListener.mock.lastCall;
  const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  const states = [{ ...wifi, isInternetReachable: false }, wifi, { ...wifi }, { ...wifi, type: 'CELLULAR' }];
  const told = states.map((state) => {
    report(state);
    return listener.mock.calls.length;
  });
  expect(told).toEqual([1, 2, 2, 3]);
});
