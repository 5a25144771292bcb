const DEFAULT_FONT_SIZE = 16;

const scale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Follows the browser's font size setting, which React Native's pixel sizes ignore. */
export const useSystemTextScale = (): number => scale;
