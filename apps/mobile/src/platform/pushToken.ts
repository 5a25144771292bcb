import Constants from 'expo-constants';
import { getExpoPushTokenAsync, getPermissionsAsync } from 'expo-notifications';

/** Null in a build without an Expo project, which then never contacts Expo, and without permission. */
export async function pushToken(): Promise<string | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  if (!projectId || !(await getPermissionsAsync()).granted) return null;
  return (await getExpoPushTokenAsync({ projectId })).data;
}
