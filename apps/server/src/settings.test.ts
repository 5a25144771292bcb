import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('without settings the server is local, with its data outside the checkout', () => {
  const settings = readSettings({ PUBLIC_URL: '', TRUST_PROXY: '1' });
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 3000, publicUrl: undefined, trustedProxies: 0 });
  expect(settings.dataDir.startsWith(process.cwd())).toBe(false);
});

test.each([
  [{ HOST: '0.0.0.0' }, /HOST: must be a loopback address/],
  [{ PORT: 'eighty' }, /PORT/],
  [{ DATABASE_URL: 'mysql://x' }, /DATABASE_URL/],
  [{ PUBLIC_URL: 'http://diary.example' }, /PUBLIC_URL: must be https/],
  [{ PUBLIC_URL: 'https://diary.example' }, /SMTP_URL.*MAIL_FROM.*TRUST_PROXY/s],
])('%o is refused', (env, message) => expect(() => readSettings(env)).toThrow(message));
