/** Asks for permission if it has not been asked yet. Rejects if there is no fix. */
export const roughPosition = (): Promise<{ latitude: number; longitude: number } | 'denied'> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords),
      (error) => (error.code === error.PERMISSION_DENIED ? resolve('denied') : reject(error)),
      { maximumAge: 15 * 60_000, timeout: 15_000 },
    ),
  );
