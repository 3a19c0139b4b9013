import type { Page } from 'playwright-core';

import type { Camera } from './screenshotFlow';

/** Lets a sheet's fade and a resize finish. */
export const SETTLE_MS = 450;

interface CameraOptions {
  /** Returns the file for the next screenshot. */
  getPath: (name: string) => string;
  textScale: number;
}

export function createCamera(page: Page, { getPath, textScale }: CameraOptions): Camera {
  async function waitForLayout(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    if (textScale !== 1) await page.evaluate(scaleText, textScale);
  }

  async function capture(name: string): Promise<void> {
    const path = getPath(name);
    await waitForLayout();
    await page.screenshot({ path });
  }

  async function captureFullHeight(name: string): Promise<void> {
    const viewport = page.viewportSize();
    if (!viewport) throw new Error('The page has no viewport.');
    await waitForLayout();
    const overflow = await page.evaluate(measureOverflow);
    await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
    await capture(name);
    await page.setViewportSize(viewport);
  }

  return { capture, captureFullHeight };
}

/** Runs in the page. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/**
 * Runs in the page. A browser has no system text size, so this imitates one, with the cap that
 * `AppText` puts on large text. It cannot see the lower caps that single texts set.
 */
function scaleText(textScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (!fontFamily.includes('Nunito')) continue;
    const scale = parseFloat(fontSize) >= 24 ? Math.min(textScale, 1.2) : textScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}
