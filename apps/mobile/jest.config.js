/** Only for what the native side alone has. Everything else runs in Vitest or in the browser. */
module.exports = {
  preset: 'jest-expo/ios',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { presets: ['babel-preset-expo'], caller: { platform: 'ios' } }],
  },
  // Like Metro, compile every package: many are published as ES modules or with Flow types.
  transformIgnorePatterns: ['/node_modules/@babel/'],
};
