// A browser's decoder knows every encoding.
export {};
