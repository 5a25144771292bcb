/** A phone keeps an app's files, and runs one copy of the app. */

export const askToKeepStorage = async (): Promise<boolean> => true;

export const claimStorage = async (_onWaiting: () => void): Promise<void> => {};
