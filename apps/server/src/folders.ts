/** Holds `migrations`: apps/server in a checkout, and `dist` once built. */
export const serverFolder = new URL('..', import.meta.url);
