// Writes screenshots/<variant>/<scene>.png. An optional argument is a regular expression that
// selects "<variant>/<scene>" names.

const path = require('node:path');

const { launchChromium } = require('../helpers/launchChromium');
const { Phone } = require('../helpers/Phone');
const { startPreviewServer } = require('../helpers/startPreviewServer');
const { renderStrip } = require('./renderStrip');
const { scaleText } = require('./scaleText');
const { SceneDriver } = require('./SceneDriver');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const WORKER_COUNT = 3;
const SETTLE_MS = 700;

const SCENES = {
  ...require('./listScenes'),
  ...require('./liveScenes'),
  ...require('./summaryScenes'),
  ...require('./settingsScenes'),
};

const BUSY_SCENE_NAMES = [
  'matches',
  'form',
  'live-running',
  'live-paused-mid-swipe',
  'live-time-up',
  'live-alerts-off',
  'live-menu',
  'live-adjust-clock',
  'add-card',
  'event-log',
  'event-edit-card',
  'summary',
  'summary-shoot-out',
  'shoot-out-sudden-death',
  'paywall',
  'rules',
  'settings',
  'matches-delete-dialog',
];

const TRANSLATED_SCENE_NAMES = [
  'form',
  'live-paused-mid-swipe',
  'live-time-up',
  'add-card',
  'summary',
  'paywall',
];

const CROWDED = { locale: 'de-DE', isCrowded: true, sceneNames: BUSY_SCENE_NAMES };
const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'german-320': { ...CROWDED, device: 'smallPhone' },
  'german-430': { ...CROWDED, device: 'largePhone', colorScheme: 'dark' },
  'german-tablet': { ...CROWDED, device: 'tablet' },
  dutch: { locale: 'nl-NL', sceneNames: TRANSLATED_SCENE_NAMES },
  french: { locale: 'fr-FR', sceneNames: TRANSLATED_SCENE_NAMES },
  spanish: { locale: 'es-ES', sceneNames: TRANSLATED_SCENE_NAMES },
  'text-200': { textScale: 2, sceneNames: BUSY_SCENE_NAMES },
};

async function captureScene(browser, url, name) {
  const [variantName, sceneName] = name.split('/');
  const { isCrowded = false, textScale, sceneNames, ...phoneOptions } = VARIANTS[variantName];
  const phone = await Phone.open(browser, url, {
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    ...phoneOptions,
  });
  try {
    await SCENES[sceneName](new SceneDriver(phone, { isCrowded }));
    await phone.page.waitForTimeout(SETTLE_MS);
    if (textScale) {
      await phone.page.evaluate(scaleText, textScale);
      await phone.page.waitForTimeout(SETTLE_MS);
    }
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  } finally {
    await phone.close();
  }
}

async function captureScreenshots(namePattern) {
  const names = Object.entries(VARIANTS)
    .flatMap(([variantName, { sceneNames = Object.keys(SCENES) }]) =>
      sceneNames.map((sceneName) => `${variantName}/${sceneName}`),
    )
    .filter((name) => name.match(namePattern));
  const server = await startPreviewServer();
  const browser = await launchChromium();

  // The workers share one iterator, so each name is taken once.
  const remainingNames = names.values();
  async function runWorker() {
    for (const name of remainingNames) {
      await captureScene(browser, server.url, name).catch((error) => {
        console.error(`Scene ${name} failed: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));

  if (namePattern === undefined) {
    await renderStrip(browser, OUTPUT_DIRECTORY);
  }

  await browser.close();
  server.close();
  console.log(`Ran ${names.length} scenes into ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}/`);
}

captureScreenshots(process.argv[2]);
