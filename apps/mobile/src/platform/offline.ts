/** An installed app is on the phone already. */
export async function keepAppOffline(): Promise<void> {}
