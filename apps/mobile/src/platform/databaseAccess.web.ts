/** A browser has no keystore: the database lies unencrypted in the origin's private storage. */
export async function unlockDatabase(): Promise<void> {}
