import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { palette } from '@/constants/theme';

const SCREENSHOTS_PER_SHEET = 5;

/** Lays `screenshotPaths` side by side in `<sheetPrefix>-1.png`, `<sheetPrefix>-2.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  screenshotPaths: string[],
  sheetPrefix: string,
): Promise<void> {
  const page = await browser.newPage();
  for (let start = 0; start < screenshotPaths.length; start += SCREENSHOTS_PER_SHEET) {
    const figures = screenshotPaths.slice(start, start + SCREENSHOTS_PER_SHEET).map(
      (file) => `<div><p>${path.basename(file, '.png')}</p>
        <img style="zoom: 0.5; border-radius: 48px" src="data:image/png;base64,${readFileSync(file, 'base64')}"></div>`,
    );
    await page.setContent(`<main style="display: flex; gap: 16px; width: max-content; padding: 0 16px 16px;
      font: 14px sans-serif; color: ${palette.text}; background: ${palette.borderStrong}">${figures.join('')}</main>`);
    const sheetNumber = start / SCREENSHOTS_PER_SHEET + 1;
    await page.locator('main').screenshot({ path: `${sheetPrefix}-${sheetNumber}.png` });
  }
  await page.close();
}
