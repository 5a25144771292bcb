import type { Bytes, Mime } from '@asthma-diary/core/files/file';

export function removeShownFiles(): void {}

export const showFile = (bytes: Bytes, type: Mime): string =>
  URL.createObjectURL(new Blob([bytes], { type }));

export const readUri = async (uri: string): Promise<Bytes> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const releaseUri = (uri: string): void => URL.revokeObjectURL(uri);

export const sizeOfUri = (): undefined => undefined;
