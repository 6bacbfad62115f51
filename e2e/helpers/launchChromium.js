const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`PATH contains none of these executables: ${EXECUTABLE_NAMES.join(', ')}.`);
  }
  return executablePath;
}

/** Launches the Chromium on PATH, headless, and resolves to the Playwright browser. */
async function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}

module.exports = { launchChromium };
