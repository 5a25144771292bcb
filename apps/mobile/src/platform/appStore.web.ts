/** A browser has no store. Premium comes with the account. */
export const appStore = undefined;
