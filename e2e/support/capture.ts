import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { TOUCH_TARGET } from '@/ui/theme/tokens';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;
const REGULAR_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 640 };
/** A browser has no font scale. This width has as little room for text as a phone at 160%. */
const LARGE_TEXT_SIZE = { width: 244, height: 528 };

// The last variant is the suite's default, so the test continues as it was.
const VARIANTS = [
  { colorScheme: 'dark', size: REGULAR_SIZE },
  { colorScheme: 'dark', size: SMALL_SIZE },
  { colorScheme: 'light', size: LARGE_TEXT_SIZE },
  { colorScheme: 'light', size: SMALL_SIZE },
  { colorScheme: 'light', size: REGULAR_SIZE },
] as const;

/** The visible controls that have no accessible name or are smaller than a touch target. */
function listDeficientControls(page: Page): Promise<string[]> {
  const selector = 'input:not([role=switch]), textarea, [role=button], [role=tab], [role=checkbox]';
  return page.locator(selector).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        if (width === 0 || element.closest('[aria-hidden=true]')) return [];
        const name = element.getAttribute('aria-label') ?? element.textContent;
        const isDeficient = !name || Math.round(Math.min(width, height)) < minSize;
        return isDeficient ? [`"${name}" is ${width} × ${height}`] : [];
      }),
    TOUCH_TARGET,
  );
}

export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const { colorScheme, size } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}-${size.width}.png` });
  }
  expect.soft(await listDeficientControls(page), `Controls of ${name}`).toEqual([]);
}
