import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { newAddress, PASSWORD, signIn, signUp, submit, welcome } from './support/account';
import {
  addReading,
  agree,
  appIsCached,
  button,
  choose,
  field,
  heading,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, expectAccessible, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const NEW_PASSWORD = 'seven green umbrellas';

async function openAccount(page) {
  await openTab(page, 'Settings');
  await tap(page, /^Account/);
}

/** What the server holds, asked as a new sign-in. */
async function readingsOnServer(request, email: string) {
  const { tokens } = await (
    await request.post('/api/auth/sign-in', { data: { email, password: PASSWORD, device: 'Test' } })
  ).json();
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  return async () => {
    const { records } = await (
      await request.post('/api/sync', { data: { protocol: 1, cursor: null, records: [] }, headers })
    ).json();
    return records.filter(({ kind, body }) => kind === 'reading' && body).map(({ body }) => body.value);
  };
}

/** As when the person returns to the app. */
const comeBack = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('check 3: a weight added offline is in Trends, and on the server after reconnecting', async ({
  page,
  context,
  request,
  guard,
}) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const onServer = await readingsOnServer(request, await signUp(page));
  await appIsCached(page);
  await context.setOffline(true);
  await addReading(page, '72.5', { type: 'Weight' });
  await page.reload();
  await expect(text(page, 'Offline. Entries are saved on this device.')).toBeVisible();
  await openTab(page, 'Trends');
  await choose(page, 'Weight');
  await expect(text(page, 'One reading: 72.5 kg')).toBeVisible();
  expect(await onServer()).toEqual([]);
  await context.setOffline(false);
  await expect.poll(onServer, { timeout: 15_000 }).toEqual([72.5]);
});

test('a diary moves into a new account, and two browsers on it agree', async ({
  page,
  otherDevice,
  request,
}) => {
  const email = newAddress();
  await startDiary(page, 500);
  await addReading(page, 410);
  await openTab(page, 'Settings');
  await submit(page, 'Create account', email);
  await expect(button(page, /^Peak flow 410/)).toBeVisible();
  const onServer = await readingsOnServer(request, email);
  await expect.poll(onServer).toEqual([410]);

  const other = await otherDevice();
  await startDiary(other);
  await addReading(other, 97, { type: 'SpO₂' });
  await openTab(other, 'Settings');
  await submit(other, 'Sign in', email);
  await agree(other, 'Join them');
  await tap(other, /^Peak flow 410.*Green zone/);
  await field(other, 'Peak flow (L/min)').fill('390');
  await tap(other, 'Save');
  await expect.poll(async () => (await onServer()).sort()).toEqual([390, 97]);
  await comeBack(page);
  await expect(button(page, /^Peak flow 390.*Yellow zone/)).toBeVisible();
  await expect(button(page, /^SpO₂ 97/)).toBeVisible();
});

test('sign-up and sign-in name what is wrong', async ({ page, context, guard }) => {
  guard.allow(/status of 400|ERR_INTERNET_DISCONNECTED/);
  await welcome(page);
  await tap(page, 'Create account');
  await expect(page.getByRole('checkbox', { name: /^I agree/ })).not.toBeChecked();
  await tap(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([/e-mail address/, /at least 12/, /needs this consent/]);
  await submit(page, 'Create account', newAddress(), 'password1234');
  await expect(page.getByRole('alert')).toHaveText('This password is too common. Choose another.');
  await tap(page, 'Back');
  await submit(page, 'Sign in', newAddress());
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or the password is wrong.');
  await appIsCached(page);
  await context.setOffline(true);
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
});

test('a reset leads from the mail to the new password, and keeps what the signed-out phone had not sent', async ({
  page,
  otherDevice,
  server,
  guard,
}) => {
  guard.allow(/status of 401/);
  const email = await signUp(page);
  const other = await otherDevice();
  await welcome(other);
  await tap(other, 'Sign in');
  await tap(other, 'Forgot your password?');
  await field(other, 'E-mail').fill(email);
  await tap(other, 'Send link');
  await expect(text(other, 'Check your mail')).toBeVisible();

  let link = '';
  await expect(() => {
    const folder = join(server.dataDir, 'mail');
    const mails = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
    [link] = /http\S+/.exec(mails.find((mail) => mail.includes(email)));
  }).toPass();
  await other.goto(link);
  await field(other, 'New password').fill(NEW_PASSWORD);
  await tap(other, 'Save');
  await expect(heading(other, 'Sign in')).toBeVisible();

  await tap(page, /^Reliever, 2\spuffs$/);
  await expect(text(page, 'You have been signed out')).toBeVisible();
  await submit(page, 'Sign in', email, NEW_PASSWORD);
  await openAccount(page);
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await submit(other, 'Sign in', email, NEW_PASSWORD);
  await expect(button(other, /^Reliever 2\spuffs/)).toBeVisible();
});

test('change the password, end a sign-in, sign out, and delete the account', async ({
  page,
  otherDevice,
  guard,
}) => {
  guard.allow(/status of (401|403|410)/);
  const email = await signUp(page);
  await openAccount(page);
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await expectAccessible(page);
  const other = await otherDevice();
  await signIn(other, email);

  await tap(page, 'Signed-in devices');
  await expect(text(page, 'This device')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Sign out');
  await expect(text(page, 'That device has been signed out')).toBeVisible();
  await comeBack(other);
  await expect(text(other, 'You have been signed out')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Change password');
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This password is wrong.');
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await tap(page, 'Save');
  await tap(page, 'Sign out');
  await agree(page, 'Sign out');
  await submit(page, 'Sign in', email, NEW_PASSWORD);

  await openAccount(page);
  await tap(page, 'Delete account');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await expectAccessible(page);
  await tap(page, 'Delete everything');
  await expect(text(page, 'The account and its diary have been deleted')).toBeVisible();
  await comeBack(other);
  await expect(text(other, 'The account and its diary have been deleted')).toBeVisible();
});
