import { signIn, signUp } from './support/account';
import { downloadPdf } from './support/pdf';
import {
  addReading,
  agree,
  answer,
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

async function addPerson(page, name: string, fill: () => Promise<void>) {
  await openTab(page, 'Settings');
  await tap(page, /^Add a person/);
  await field(page, 'Name').fill(name);
  await fill();
  await tap(page, 'Save');
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

const addMia = (page) =>
  addPerson(page, 'Mia', async () => {
    await field(page, 'Date of birth').fill('2020-05-01');
    await field(page, 'Personal best (L/min)').fill('180');
    await field(page, 'Name for the diary so far').fill('Kim');
  });

test('a parent logs for two children and exports each one’s PDF, with nothing mixed', async ({
  page,
  otherDevice,
}) => {
  const email = await signUp(page);
  await addReading(page, 471);
  await addMia(page);
  // Below an adult's range, and red for her.
  await addReading(page, 43, { note: 'after football' });
  await addPerson(page, 'Ben', () => page.getByRole('checkbox', { name: /^Symptoms only/ }).click());
  await expect(button(page, 'Add reading')).toHaveCount(0);
  await expect(text(page, /^Mia: Follow your emergency plan/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Log symptoms');
  await answer(page, 'Cough', 'Mild');
  await tap(page, 'Triggers and note');
  await field(page, 'Note').fill('barking at night');
  await tap(page, 'Save for Ben');

  const marks = { Kim: '471', Mia: 'after football', Ben: 'barking at night' };
  await openTab(page, 'Trends');
  for (const name of Object.keys(marks)) {
    await choose(page, name);
    await tap(page, 'Export');
    const { pages } = await downloadPdf(page);
    for (const each of pages) expect(each).toContain(name);
    for (const [other, mark] of Object.entries(marks))
      expect([pages.join().includes(other), pages.join().includes(mark)]).toEqual([
        other === name,
        other === name,
      ]);
    await tap(page, 'Back');
  }

  const carer = await otherDevice();
  await signIn(carer, email);
  await choose(carer, 'Mia');
  await expect(text(carer, 'after football')).toBeVisible();
  await openTab(carer, 'Settings');
  await tap(carer, 'Remove Mia');
  await expect(text(carer, /^Readings1$/)).toBeVisible();
  await expect(button(carer, 'Make a backup first')).toBeVisible();
  await tap(carer, 'Remove Mia');
  await agree(carer, 'Delete');
  await expect(text(carer, 'Mia has been removed')).toBeVisible();
  await expect(async () => {
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(page.getByRole('radio', { name: 'Mia' })).toHaveCount(0, { timeout: 1000 });
  }).toPass();
  await expect(page.getByRole('radio', { name: 'Ben' })).toBeChecked();
});

test('another’s dose shows on Home and rings, and a form that is open stays with its person', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-01T07:50:00+01:00' });
  await startDiary(page, 500);
  await addMia(page);
  await openTab(page, 'Medicines');
  await tap(page, 'Add medicine');
  await tap(page, 'Enter manually');
  await field(page, 'Name').fill('Budesonide');
  await tap(page, 'Save for Mia');
  await openTab(page, 'Home');
  // This shows once the reminders are planned.
  await expect(text(page, /^(Reminders need your permission|Notifications are off)$/)).toBeVisible();
  await choose(page, 'Kim');
  await expect(text(page, 'Due for Mia')).toBeVisible();
  await expect(button(page, /^Taken: Mia, Budesonide.*08:00/)).toBeVisible();

  await tap(page, 'Add reading');
  await page.getByRole('textbox').first().fill('444');
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('alert')).toContainText('Mia: Your 08:00 dose');
  await page.getByRole('alert').getByRole('button', { name: 'Taken' }).click();
  await expect(button(page, /^Undo: Mia, Budesonide/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Save for Kim');
  await expect(page.getByRole('radio', { name: 'Kim' })).toBeChecked();
  await expect(page.getByRole('region', { name: /readings/ })).toContainText('444');
});
