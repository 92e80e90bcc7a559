/** `npm run generate:icons`: renders the PNG files that Expo needs from assets/icon.svg. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const ICON_SIZE = 1024;
const BASE_STYLE = 'body { margin: 0 } svg { display: block }';
/** Android masks an adaptive icon to a circle of 61% of its size, and adds the background. */
const ADAPTIVE_STYLE =
  '#backdrop { display: none } #glass { scale: 0.68; transform-origin: center }';

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  await page.setContent(`<style>${BASE_STYLE}</style>${svg}`);
  await page.screenshot({ path: 'assets/icon.png' });
  await page.addStyleTag({ content: ADAPTIVE_STYLE });
  await page.screenshot({ path: 'assets/adaptive-icon.png', omitBackground: true });
  await browser.close();
}

void renderIcons();
