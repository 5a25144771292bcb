import { MINUTE } from '@asthma-diary/core/time/dates';

export const destinations = ['download'];

export function removeHandedOverFiles(): void {}

export async function handOverPdf(
  _destination: string,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
