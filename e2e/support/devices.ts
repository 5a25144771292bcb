import type { Page } from '@playwright/test';
import { tap } from './steps';

/** From Home to the measurement with a simulated device that is not paired yet. */
export async function pairAndMeasure(page: Page, name: string): Promise<void> {
  await tap(page, 'Add reading');
  await tap(page, 'Measure with device');
  await tap(page, 'Pair new device');
  await page.getByText(name, { exact: true }).filter({ visible: true }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}
