const fs = require('node:fs');
const path = require('node:path');

const STRIP_NAMES = [
  'light/matches',
  'light/live-running',
  'light/add-card',
  'dark/live-paused-mid-swipe',
  'dark/summary',
];
const IMAGE_WIDTH = 300;
const GAP = 16;

/** Puts five screenshots side by side in strip.png, the picture at the top of the README. */
async function renderStrip(browser, outputDirectory) {
  const images = STRIP_NAMES.map((name) => {
    const data = fs.readFileSync(path.join(outputDirectory, `${name}.png`), 'base64');
    return `<img src="data:image/png;base64,${data}" style="width: ${IMAGE_WIDTH}px; border-radius: 28px">`;
  });
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: flex; width: max-content; gap: ${GAP}px; padding: ${GAP}px; background: #8A92A3">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: path.join(outputDirectory, 'strip.png') });
}

module.exports = { renderStrip };
