import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

/** Set when the app is built. The default reaches `npm run dev` from a simulator, or through `adb reverse`. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/$/, '');

/** The phone's own name is often its owner's, so it is not sent. */
export const deviceName = Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : 'Android';

/** Android also reports each change of signal strength, which is no reason to call the server. */
export function onConnectionChange(listener: () => void): void {
  let last: string | undefined;
  addNetworkStateListener(({ type, isInternetReachable }) => {
    const connection = `${type} ${isInternetReachable}`;
    if (connection !== last) listener();
    last = connection;
  });
}
