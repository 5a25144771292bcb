/** Only a server in local mode serves this chunk, and such a server answers only on loopback. */
export const loadSandbox = async () =>
  ['localhost', '127.0.0.1', '[::1]'].includes(location.hostname)
    ? import('../sandbox/sandboxKit').catch(() => undefined)
    : undefined;
