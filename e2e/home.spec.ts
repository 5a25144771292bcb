import { addReading, answer, button, field, heading, startDiary, tap, text } from './support/steps';
import { expect, test } from './support/test';

const RED_CARD = 'Follow your emergency plan / contact your doctor';

test('the reliever and "No symptoms today" are one tap each, with Undo', async ({ page }) => {
  await startDiary(page);
  await tap(page, 'No symptoms today');
  await expect(button(page, /^No symptoms \d/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^No symptoms \d/)).toBeHidden();
  await button(page, /^Reliever, 2\spuffs$/).dblclick();
  await expect(button(page, /^Reliever 2\spuffs/)).toHaveCount(1);
  await tap(page, 'Undo');
  await expect(button(page, /^Reliever 2\spuffs/)).toHaveCount(0);
});

test('the symptom form shows the puffs already tapped and adds only further ones', async ({ page }) => {
  await startDiary(page);
  await tap(page, /^Reliever, 2\spuffs$/);
  await tap(page, 'Log symptoms');
  await expect(text(page, 'Already recorded that day: 2 puffs')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Answer at least one question.');
  await answer(page, 'Cough', 'Moderate');
  await answer(page, 'Night waking', 'Once');
  await tap(page, /^More Reliever/);
  await tap(page, 'Triggers and note');
  await page.getByRole('checkbox', { name: 'Pollen' }).press('Space');
  await tap(page, 'Save');
  await expect(button(page, /^Symptoms/)).toContainText(
    'Cough: moderate · Night waking: once · Possible triggers: Pollen',
  );
  await expect(button(page, /^Reliever \d\spuff/)).toHaveText([/1\spuff/, /2\spuffs/]);
});

test('a red reading’s card outlasts a green one and midnight, and goes after 24 hours', async ({ page }) => {
  await page.clock.install({ time: '2027-03-10T22:00:00+01:00' });
  await startDiary(page, 500);
  await addReading(page, 249);
  await addReading(page, 480);
  await expect(text(page, RED_CARD)).toBeVisible();
  await page.clock.fastForward('10:00:00');
  await expect(text(page, 'No peak flow yet today')).toBeVisible();
  await expect(text(page, 'Green zone')).toBeHidden();
  await tap(page, 'Emergency help');
  await expect(button(page, 'Call 112')).toBeVisible();
  await tap(page, 'Back');
  await page.clock.fastForward('14:05:00');
  await expect(text(page, RED_CARD)).toBeHidden();
});

test('a refused low value that was real leads to help, and its card can be dismissed', async ({ page }) => {
  await startDiary(page);
  await tap(page, 'Add reading');
  await field(page, 'Peak flow (L/min)').fill('40');
  await tap(page, 'Save');
  await expect(text(page, 'Enter a value between 50 and 900 L/min.')).toBeVisible();
  await tap(page, 'Yes, show emergency help');
  await expect(heading(page, 'Asthma attack')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Peak flow 40 L/min, below the measuring range')).toBeVisible();
  await tap(page, 'Dismiss');
  await expect(text(page, RED_CARD)).toBeHidden();
});

test('a new red card comes into view, though Home was scrolled down', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startDiary(page, 500);
  await addReading(page, 300);
  const readings = page.getByRole('region', { name: /readings/ });
  await expect(readings).toContainText('Yellow zone');
  // The yellow card scrolls Home up as it arrives.
  await expect(async () => {
    await button(page, 'Add reading').evaluate((element) => element.scrollIntoView());
    await expect(readings).not.toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await addReading(page, 200);
  await expect(text(page, RED_CARD)).toBeInViewport();
});
