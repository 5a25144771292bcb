/** Expo's push service does not reach browsers, so the page alerts by itself. */
export const pushToken = async (): Promise<string | null> => null;
