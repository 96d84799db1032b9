import type { Page } from '@playwright/test';

import { getButton, getRadio } from './calls';

export async function openWellnessTab(page: Page) {
  await page.getByRole('tab', { name: 'Wellness' }).click();
}

export function getChart(page: Page) {
  return page.getByRole('img', { name: /^Line chart/ });
}

/** dayIndex 0 is the first day of the 7-day chart. */
export async function tapChartDay(page: Page, dayIndex: number) {
  const { width, height } = (await getChart(page).boundingBox())!;
  await getChart(page).click({ position: { x: ((dayIndex + 0.5) / 7) * width, y: height / 2 } });
}

export function getEntryField(page: Page) {
  return page.getByRole('textbox', { name: 'Your entry' });
}

export async function pickToughCallPrompt(page: Page) {
  await getButton(page, 'Tough call').click();
  await getRadio(page, 'Which detail of that call has stayed with you?').click();
}
