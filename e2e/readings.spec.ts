import {
  addReading,
  agree,
  button,
  choose,
  field,
  heading,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, test } from './support/test';

const todayCard = (page) => page.getByRole('region', { name: 'Today’s readings' });
const rows = (page, name: RegExp) => page.getByRole('button', { name });

test('check 1: a first peak flow of 420 with a best of 500 shows green at 84 %, after five taps', async ({
  page,
}) => {
  await startDiary(page, 500);
  await expect(text(page, 'No readings yet – add your first')).toBeVisible();
  await tap(page, 'Add reading');
  await expect(field(page, 'Peak flow (L/min)')).toBeFocused();
  for (const digit of '420') await page.keyboard.press(digit);
  await tap(page, 'Save');
  await expect(todayCard(page)).toContainText('420 L/min');
  await expect(todayCard(page)).toContainText('Green zone · 84 %');
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(todayCard(page)).toContainText('420 L/min');
});

test('check 2: SpO₂ 105 is refused with its range, and stays as typed', async ({ page }) => {
  await startDiary(page);
  await tap(page, 'Add reading');
  await choose(page, 'SpO₂');
  await field(page, 'SpO₂ (%)').fill('105');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a value between 70 and 100 %.');
  await expect(field(page, 'SpO₂ (%)')).toHaveValue('105');
  await tap(page, 'Back');
  await agree(page, 'Keep editing');
  await expect(field(page, 'SpO₂ (%)')).toHaveValue('105');
  await tap(page, 'Back');
  await agree(page, 'Discard');
  await expect(text(page, 'No readings yet')).toBeVisible();
});

test('a future time is refused, the best of three blows counts, and a double tap saves once', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T08:00:00+01:00' });
  await startDiary(page);
  await tap(page, 'Add reading');
  await field(page, 'Peak flow (L/min)').fill('400');
  await field(page, 'Time').fill('09:00');
  await tap(page, 'More details');
  await field(page, 'Blow 2 (L/min)').fill('430');
  await field(page, 'Blow 3 (L/min)').fill('410');
  await choose(page, 'After');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This time is in the future.');
  await field(page, 'Time').fill('07:30');
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(rows(page, /^Peak flow/)).toHaveText([
    /430\sL\/min07:30After reliever · Blows: 400 \/ 430 \/ 410/,
  ]);
  await expect(text(page, 'Add your personal best to see zones')).toBeVisible();
});

test('an entry is edited and deleted from the history, and weight can be in pounds', async ({ page }) => {
  await startDiary(page);
  await addReading(page, ' 72,5 ', {
    type: 'Weight',
    date: '2026-12-24',
    time: '07:15',
    note: '<b>after</b> breakfast',
  });
  await openTab(page, 'Settings');
  await choose(page, 'lb');
  await tap(page, 'History');
  await expect(rows(page, /^Weight/)).toHaveText([/159\.8\slb07:15<b>after<\/b> breakfast/]);
  await tap(page, /^Weight/);
  await field(page, 'Weight (lb)').fill('160');
  await tap(page, 'Save');
  await tap(page, /^Weight 160\.0\slb/);
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(text(page, 'Nothing recorded yet')).toBeVisible();
});

test('a new personal best or new limits leave the past alone, and a typo can be mended', async ({ page }) => {
  await startDiary(page, 600);
  await addReading(page, 420);
  await openTab(page, 'Settings');
  await tap(page, /^Personal best/);
  await tap(page, /^600/);
  await field(page, 'Personal best (L/min)').fill('500');
  await tap(page, 'Save');
  await tap(page, 'Add a new personal best');
  await field(page, 'Personal best (L/min)').fill('550');
  await tap(page, 'Save');
  await expect(text(page, '440 L/min and above')).toBeVisible();
  await page.goto('/zone-limits/edit');
  await field(page, 'Yellow zone from (%)').fill('85');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Yellow must begin below green.');
  await field(page, 'Green zone from (%)').fill('90');
  await tap(page, 'Save');
  await addReading(page, 421);
  await expect(rows(page, /^Peak flow/)).toHaveText([/421.*Red zone · 76/, /420.*Green zone · 84/]);
});

test('a child’s lower readings are accepted', async ({ page }) => {
  await startDiary(page);
  await page.goto('/profile');
  await field(page, 'Date of birth').fill(`${new Date().getFullYear() - 5}-01-01`);
  await tap(page, 'Save');
  await addReading(page, 17.5, { type: 'Weight' });
  await expect(todayCard(page)).toContainText('17.5 kg');
});

test('a failed write says so and keeps the form', async ({ page, guard }) => {
  guard.allow(/^full$/);
  await startDiary(page);
  await tap(page, 'Add reading');
  await field(page, 'Peak flow (L/min)').fill('420');
  const [database] = page.workers();
  await database.evaluate(`{
    self.write = FileSystemSyncAccessHandle.prototype.write;
    FileSystemSyncAccessHandle.prototype.write = () => { throw new DOMException('full', 'QuotaExceededError'); };
  }`);
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(heading(page, 'Add reading')).toBeVisible();
  await database.evaluate('void (FileSystemSyncAccessHandle.prototype.write = self.write)');
  await tap(page, 'Save');
  await expect(rows(page, /^Peak flow/)).toHaveCount(1);
});
