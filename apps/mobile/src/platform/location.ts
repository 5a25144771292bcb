import * as Location from 'expo-location';

/** Asks for permission if it has not been asked yet. Rejects if there is no fix. */
export async function roughPosition(): Promise<{ latitude: number; longitude: number } | 'denied'> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
  const recent = await Location.getLastKnownPositionAsync({ maxAge: 15 * 60_000 });
  return (recent ?? (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }))).coords;
}
