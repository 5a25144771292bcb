/** The server that served the page. */
export const serverUrl = '';

export const deviceName = 'Browser';

export function onConnectionChange(listener: () => void): void {
  addEventListener('online', listener);
  addEventListener('offline', listener);
}
