/** Without an ending. Any system takes it, whatever a person is called. */
export const fileNameOf = (...parts: (string | undefined)[]): string =>
  parts
    .map((part = '') => [...part.normalize().replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, 40).join(''))
    .filter(Boolean)
    .join('_');
