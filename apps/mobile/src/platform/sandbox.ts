/**
 * What stands in for a store or a device: all that `src/sandbox/sandboxKit.ts` exports. Load it only through
 * this function, which gives undefined in a release. The bundler then drops the import, and the code with it.
 */
export const loadSandbox = async () => (__DEV__ ? import('../sandbox/sandboxKit') : undefined);
