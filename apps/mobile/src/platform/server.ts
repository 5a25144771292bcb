import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

/** Set when the app is built. The default reaches `npm run dev` from a simulator, or through `adb reverse`. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/$/, '');

/** The phone's own name is often its owner's, so it is not sent. */
export const deviceName = Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : 'Android';

export function onConnectionChange(listener: () => void): void {
  addNetworkStateListener(listener);
}
