import { downloadPdf } from './support/pdf';
import {
  addReading,
  agree,
  answer,
  appIsCached,
  button,
  choose,
  field,
  openSample,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('check 10: the PDF lists 10 readings and 2 symptom entries with a chart, offline too', async ({
  page,
  context,
}) => {
  await page.clock.install({ time: '2027-03-20T12:00:00+01:00' });
  await startDiary(page, 500);
  await appIsCached(page);
  await context.setOffline(true);
  const values = Array.from({ length: 10 }, (_, index) => 381 + index * 7);
  for (const [index, value] of values.entries())
    await addReading(page, value, { date: `2027-03-${10 + index}`, time: '07:30' });
  for (const [scale, note] of [
    ['Cough', 'Dusty attic 😷'],
    ['Wheeze', '<50 & tired'],
  ]) {
    await tap(page, 'Log symptoms');
    await answer(page, scale, 'Mild');
    await tap(page, 'Triggers and note');
    await field(page, 'Note').fill(note);
    await tap(page, 'Save');
  }
  await openTab(page, 'Trends');
  await tap(page, 'Export');
  await expect(field(page, 'From')).toHaveValue('2027-03-10');
  await choose(page, '30 days');
  await expect(text(page, '12 entries')).toBeVisible();

  const pdf = await downloadPdf(page);
  expect(pdf.text.match(/(?<=07:30 Peak flow )\d+/g)).toEqual(values.map(String));
  expect(pdf.text).toMatch(/Cough: mild Dusty attic ?😷.*Wheeze: mild <50 & tired/);
  expect(pdf.pages[0]).toContain('Peak flow (L/min) Green Yellow Red 500 400 250');
  // Three bands, ten marks and two bars.
  expect(pdf.figures).toBeGreaterThanOrEqual(15);

  await page.getByRole('checkbox', { name: 'Symptoms' }).click();
  expect((await downloadPdf(page)).text).not.toMatch(/Cough|symptoms/i);
});

test('an empty or overlong range is named, not exported', async ({ page }) => {
  await startDiary(page);
  await openTab(page, 'Settings');
  await tap(page, 'PDF for your doctor');
  await expect(text(page, 'Nothing to export')).toBeVisible();
  await field(page, 'From').fill('2020-01-01');
  await expect(page.getByRole('alert')).toHaveText('A PDF covers one year at most.');
  await expect(button(page, 'Download PDF')).toBeHidden();
});

test('Trends shows each subject and range, a touched point, and a table that edits and deletes', async ({
  page,
}) => {
  await openSample(page);
  await addReading(page, 123);
  await openTab(page, 'Trends');
  const chart = page.getByRole('img', { name: /^Chart/ });
  for (const [subject, range] of [
    ['FEV1', '90 days'],
    ['Weight', '1 year'],
    ['SpO₂', '30 days'],
    ['Symptoms', '90 days'],
    ['Peak flow', '7 days'],
  ]) {
    await choose(page, subject);
    await choose(page, range);
    await expect(text(page, `${subject}, ${range}`)).toBeVisible();
    await expect(chart).toBeVisible();
  }
  await chart.click({ position: { x: 320, y: 100 } });
  await expect(text(page, '123 L/min · Red zone · 25 %')).toBeVisible();

  await tap(page, 'Table');
  await tap(page, /^Peak flow 123/);
  await field(page, 'Peak flow (L/min)').fill('423');
  await tap(page, 'Save');
  await tap(page, /^Peak flow 423/);
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(button(page, /^Peak flow 4\d0/).first()).toBeVisible();
  await expect(button(page, /^Peak flow [14]23/)).toHaveCount(0);
});
