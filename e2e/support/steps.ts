/** What a person does, in the words on the screen. */
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: string | RegExp) => button(page, name).first().click();
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, level: 1 });
/** Screens further back stay in the page, hidden. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).filter({ visible: true }).first();
export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
export const answer = (page: Page, question: string, name: string) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true }).click();
export const agree = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function onboard(page: Page, personalBest?: number): Promise<void> {
  await expect(heading(page, 'Your personal best')).toBeVisible();
  if (personalBest) await field(page, 'Personal best (L/min)').fill(String(personalBest));
  await tap(page, 'Continue');
  for (const step of [2, 3, 4]) {
    await expect(text(page, `Step ${step} of 4`)).toBeVisible();
    await tap(page, 'Skip');
  }
  await expect(button(page, 'Add reading')).toBeVisible();
}

export async function startDiary(page: Page, personalBest?: number): Promise<void> {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await tap(page, 'Continue without an account');
  await onboard(page, personalBest);
}

export async function openSample(page: Page, days = 365): Promise<void> {
  await page.goto(`/welcome?sampleDays=${days}`);
  await tap(page, /sample diary|Beispiel-Tagebuch/);
  await expect(button(page, /^(Add reading|Wert eintragen)$/)).toBeVisible({ timeout: 60_000 });
}

interface ReadingDetails {
  type?: string;
  date?: string;
  time?: string;
  note?: string;
}

/** From Home, and back to it. */
export async function addReading(
  page: Page,
  value: string | number,
  { type, date, time, note }: ReadingDetails = {},
): Promise<void> {
  await tap(page, 'Add reading');
  if (type) await choose(page, type);
  await page.getByRole('textbox').first().fill(String(value));
  if (date) await field(page, 'Date').fill(date);
  if (time) await field(page, 'Time').fill(time);
  if (note) {
    await tap(page, 'More details');
    await field(page, 'Note').fill(note);
  }
  await tap(page, /^Save( for .*)?$/);
  await expect(heading(page, 'Today')).toBeVisible();
  // The browser's history follows a moment later, and a reload would go by that.
  await expect(page).toHaveURL('/');
}

/** Resolves once the whole app is cached. */
export const appIsCached = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
