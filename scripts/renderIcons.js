// Renders the PNG icons from the layers in assets/icons/source. Run: node scripts/renderIcons.js
const fs = require('node:fs');
const path = require('node:path');
const { launchChromium } = require('../e2e/helpers/launchChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

// Every source spans an Android adaptive layer of 108 dp. A launcher shows the central 72 dp, and
// only a central circle of 66 dp is safe from its mask.
const CENTRAL_AREA_SCALE = 108 / 72;

// Values of the CSS custom properties in the sources, whose fallbacks are the default icon's.
const PALETTES = {
  default: {},
  green: { 'surround-color': '#095C40', 'circle-color': '#1FA35C', 'trail-color': '#FFCC1F' },
  indoor: {
    'surround-color': '#4A230899',
    'circle-color': '#1F4FA3',
    'trail-color': '#FFFFFF',
    'broken-line-opacity': 0,
  },
  night: { 'surround-color': '#060A13', 'circle-color': '#1B3263', 'line-color': '#7FE0BD' },
};

function listIconImages([name, palette]) {
  const backgroundLayers = [`surface-${name}`, 'markings'];
  const icon = { layers: [...backgroundLayers, 'ball'], palette, scale: CENTRAL_AREA_SCALE };
  return [
    { ...icon, file: `icons/${name}.png`, sizePx: 1024 },
    { ...icon, file: `icons/${name}-preview.png`, sizePx: 192 },
    { file: `icons/${name}-background.png`, sizePx: 432, layers: backgroundLayers, palette },
    { file: `icons/${name}-foreground.png`, sizePx: 432, layers: ['ball'], palette },
  ];
}

const IMAGES = [
  ...Object.entries(PALETTES).flatMap(listIconImages),
  { file: 'icons/monochrome.png', sizePx: 432, layers: ['glyph'], scale: 0.9 },
  { file: 'icons/notification.png', sizePx: 96, layers: ['glyph'], scale: 1.8 },
  {
    file: 'splash.png',
    sizePx: 768,
    layers: ['surface-default', 'markings', 'ball', 'ring'],
    // At a width of 200 dp the ring stays inside Android's 192 dp splash screen mask.
    scale: 1.25,
    clipPath: 'circle(37.5%)',
  },
];

function readLayer(layerName) {
  return fs.readFileSync(path.join(ASSETS_DIRECTORY, 'icons/source', `${layerName}.svg`), 'utf8');
}

async function renderImage(
  page,
  { file, sizePx, layers, palette = {}, scale = 1, clipPath = 'none' },
) {
  const customProperties = Object.entries(palette).map(([name, value]) => `--${name}: ${value};`);
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      :root { ${customProperties.join(' ')} }
      svg { position: fixed; inset: 0; scale: ${scale}; clip-path: ${clipPath}; }
    </style>
    ${layers.map(readLayer).join('')}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, file), omitBackground: true });
}

async function renderIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
