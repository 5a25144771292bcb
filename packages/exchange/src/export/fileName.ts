/** Any system takes it as a file name, whatever a person is called. */
export function fileNameOf(parts: (string | undefined)[], ending: string): string {
  const safe = parts.map((part = '') => [...part.replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, 40).join(''));
  return `${safe.filter(Boolean).join('_')}.${ending}`;
}
