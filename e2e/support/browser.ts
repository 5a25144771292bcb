import { findChromium } from '../../scripts/prerequisites.js';

/** Chromium heeds only the last such list, so this one repeats what we need of Playwright's. */
const DISABLED_FEATURES = [
  // The address bar's pop-ups are built for every new context, at a fifth of a short test's CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These contact other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These disturb a browser under remote control.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'PaintHolding',
  'TcpPortRandomizationWin',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', `--disable-features=${DISABLED_FEATURES.join()}`],
};

export const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Berlin' };
