import type { Page } from '@playwright/test';

/** The HTML that the app has handed to the browser's print dialog. */
export async function printedPage(page: Page): Promise<string> {
  return (await page.locator('iframe[srcdoc]').getAttribute('srcdoc'))!;
}
