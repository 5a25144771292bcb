import which from 'which';

/**
 * Says what is skipped for want of a program. Under CI nothing may be skipped.
 * @param {string} suite
 * @param {string} advice
 */
export function skipForWantOf(suite, advice) {
  if (process.env.CI === 'true') throw new Error(`${suite} cannot run. ${advice}`);
  console.error(`SKIPPED: ${suite}. ${advice}`);
}

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const CHROMIUM_ADVICE =
  'Install Chromium or Chrome (Debian: apt-get install chromium), or set CHROMIUM to its path.';

export const findChromium = () =>
  (process.env.CHROMIUM ? [process.env.CHROMIUM] : CHROMIUM_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean) ?? undefined;
