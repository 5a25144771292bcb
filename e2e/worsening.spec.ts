import { readFile } from 'node:fs/promises';
import { readPdf } from '@asthma-diary/report/testing/pdf';
import {
  addReading,
  answer,
  button,
  choose,
  field,
  heading,
  openSample,
  openTab,
  startDiary,
  tap,
  text,
} from './support/steps';
import { expect, expectAccessible, test } from './support/test';

const DAY = 24 * 60 * 60 * 1000;
const NOTICE = 'Your last three days differ from your usual';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-01T09:00:00+01:00' }));

test('the early notice waits for enough days, states the facts without any reading, and can be put away', async ({
  page,
}) => {
  await startDiary(page);
  await openTab(page, 'Trends');
  await expect(text(page, 'Too little to go on')).toBeVisible();
  await openTab(page, 'Home');
  for (let day = 0; day < 8; day++) {
    await tap(page, 'No symptoms today');
    await expect(button(page, 'No symptoms today')).toBeHidden();
    await page.clock.fastForward(DAY);
  }
  for (const isSecond of [false, true]) {
    await expect(text(page, NOTICE)).toBeHidden();
    if (isSecond) await page.clock.fastForward(DAY);
    await tap(page, 'Log symptoms');
    await answer(page, 'Wheeze', 'Mild');
    await answer(page, 'Night waking', 'Once');
    await tap(page, 'Save');
    await expect(button(page, /^Symptoms/)).toBeVisible();
  }
  await expect(text(page, 'Woken on 2 of 3 nights; before, on 0 of 7')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Open my plan');
  await expect(text(page, 'No action plan yet')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Hide for a week');
  await expect(text(page, NOTICE)).toBeHidden();
});

test('the plan shows with a yellow reading, heads the emergency screen, and prints as one page', async ({
  page,
}) => {
  await startDiary(page, 500);
  await addReading(page, 350);
  await tap(page, 'Enter my plan');
  await field(page, 'Yellow zone: getting worse').fill('Blue inhaler, then measure again');
  await field(page, 'Red zone: emergency').fill('Blue inhaler and call Dr Weber');
  await field(page, 'Name 1').fill('Dr Weber');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a phone number, without letters.');
  await field(page, 'Phone 1').fill('030 / 231 25000');
  await tap(page, 'Save');
  await expect(text(page, 'Blue inhaler, then measure again')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'In 20 min');
  await expect(text(page, 'You will be reminded at 09:2')).toBeVisible();
  await page.clock.runFor(1000);
  await tap(page, 'Emergency');
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Red zone: emergency');
  await expect(button(page, 'Dr Weber 030 / 231 25000')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await page.clock.fastForward('21:00');
  await tap(page, 'Open');
  await expect(heading(page, 'Add reading')).toBeVisible();

  await page.goto('/plan');
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');
  const { pages } = await readPdf(await readFile(await (await download).path()));
  expect(pages).toEqual([
    expect.stringMatching(/Below 250 L\/min Blue inhaler and call Dr Weber Ambulance: 112 Dr Weber: 030/),
  ]);
});

test('an attack and the questions reach the first page, whose figures are those of the last four weeks', async ({
  page,
}) => {
  await openSample(page, 60);
  await openTab(page, 'Trends');
  await tap(page, 'Record an attack');
  await choose(page, 'Hospital stay');
  await field(page, 'First day').fill('2027-02-13');
  await field(page, 'How long (optional) (days)').fill('2');
  await tap(page, 'Save');
  await expect(page.getByRole('img', { name: /^Chart/ })).toContainText('Hospital stay');
  const onScreen = (await page.getByRole('main').filter({ visible: true }).last().innerText()).replace(
    /\s+/g,
    ' ',
  );
  const figures = onScreen.match(
    /(Days with \w+|Nights woken|Days limited) \d+ of \d+|Daily variability \d+ %|evening peak flow \d+ \/ \d+/g,
  );
  expect(figures).toHaveLength(7);

  await tap(page, 'Export');
  await field(page, 'From').fill('2027-02-02');
  await tap(page, 'Questions for the visit');
  await field(page, 'Questions for the visit').fill('Can I swim in winter?');
  await tap(page, 'Save');
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');
  const [first] = (await readPdf(await readFile(await (await download).path()))).pages;
  for (const expected of [...figures, '1 × Hospital stay (13 Feb, 2 days)', 'Can I swim in winter?'])
    expect(first).toContain(expected);
});
