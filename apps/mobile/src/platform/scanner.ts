/** Phones bring their own reader. */
export async function prepareScanner(): Promise<void> {}
