import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { field, heading, onboard, tap } from './steps';

export const PASSWORD = 'quiet harbour lantern';
export const newAddress = () => `${randomUUID()}@example.org`;

export async function welcome(page, url = '/') {
  await page.goto(url);
  await page.getByRole('checkbox', { name: 'I understand' }).click();
}

export async function submit(page, action: 'Create account' | 'Sign in', email: string, password = PASSWORD) {
  if (!(await heading(page, action).isVisible())) await tap(page, action);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  if (action === 'Create account') await page.getByRole('checkbox', { name: /^I agree/ }).check();
  await tap(page, action);
}

export async function signUp(page, email = newAddress()) {
  await welcome(page);
  await submit(page, 'Create account', email);
  await onboard(page, 500);
  return email;
}

export async function signIn(page, email: string) {
  await welcome(page);
  await submit(page, 'Sign in', email);
  await expect(heading(page, 'Today')).toBeVisible();
}
