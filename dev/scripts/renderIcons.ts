import { chromium } from '@playwright/test';
import path from 'node:path';

import playwrightConfig from '../../playwright.config';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { CANVAS_SIZE, drawBuoyLines, drawKayak, scaleArtwork } from '../icons/artwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const { primary, onSolid } = LIGHT_COLORS;

/** Android guarantees only a central circle of 66 dp in an adaptive icon's 108 dp layer. */
const ADAPTIVE_SCALE = 66 / 108;
/** Android clips the splash image to a circle. */
const SPLASH_SCALE = 0.88;

const square = `<rect width="100%" height="100%" fill="${primary}"/>`;
const circle = `<circle cx="50%" cy="50%" r="50%" fill="${primary}"/>`;
const kayak = drawKayak(onSolid);
const fullBleedLogo = drawBuoyLines(onSolid, CANVAS_SIZE) + kayak;
const circularLogo = drawBuoyLines(onSolid, 0.45 * CANVAS_SIZE) + kayak;

const ICONS = [
  { name: 'icon', content: square + fullBleedLogo },
  { name: 'adaptive-foreground', content: scaleArtwork(fullBleedLogo, ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', content: scaleArtwork(circularLogo, ADAPTIVE_SCALE) },
  { name: 'splash-light', content: scaleArtwork(circularLogo, SPLASH_SCALE) },
  { name: 'splash-dark', content: circle + scaleArtwork(circularLogo, SPLASH_SCALE) },
  { name: 'notification', content: kayak, sizePx: 96 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const { name, content, sizePx = CANVAS_SIZE } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${content}</svg>`,
      );
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
