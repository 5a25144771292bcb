import { findChromium } from '../../scripts/prerequisites.js';

export const launchOptions = { executablePath: findChromium(), args: ['--disable-background-networking'] };

export const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Berlin' };
