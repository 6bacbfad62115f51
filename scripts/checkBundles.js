// Exports the production bundles, and checks their modules and their size.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { runExpo } = require('./native/runExpo');

const PLATFORMS = ['ios', 'android'];
const BUNDLE_LIMIT_BYTES = 5_000_000;

// React Native has no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

// Source paths are relative to the project, with a leading slash. The last two are Metro's own.
const ALLOWED_SOURCES = [
  /^\/(index\.js|App\.js|app\.json)$/,
  /^\/(src|assets|node_modules)\//,
  /^__prelude__$/,
  /^\0polyfill:/,
];

function isAllowedSource(source) {
  const isProjectTest = source.startsWith('/src/') && /\.(test|fake)\.js$/.test(source);
  return !isProjectTest && ALLOWED_SOURCES.some((pattern) => pattern.test(source));
}

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

function formatSize(sizeBytes) {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function exportBundles(outputDirectory) {
  runExpo('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
}

function checkSources(platform, bundleFile) {
  const { sources } = readJson(`${bundleFile}.map`);
  assert.ok(sources.includes('/index.js'), `The ${platform} source map lacks /index.js.`);
  const unexpectedSources = sources.filter((source) => !isAllowedSource(source));
  assert.ok(
    unexpectedSources.length === 0,
    `The ${platform} bundle has non-production modules:\n${unexpectedSources.join('\n')}`,
  );
  console.log(`${platform}: ${sources.length} modules, all of them production code`);
}

function checkSize(platform, bundleFile) {
  const sizeBytes = fs.statSync(bundleFile).size;
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler)';
  console.log(`${platform}: ${formatSize(sizeBytes)} of ${format}`);
  assert.ok(
    sizeBytes < BUNDLE_LIMIT_BYTES,
    `The ${platform} bundle has ${sizeBytes} bytes; it must stay below ${BUNDLE_LIMIT_BYTES}.`,
  );
}

// An exported asset's file name is its hash.
function printAssets(platform, assets, outputDirectory) {
  const assetMap = Object.values(readJson(path.join(outputDirectory, 'assetmap.json')));
  const rows = assets.map((asset) => {
    const { name } = assetMap.find((entry) => entry.fileHashes.includes(path.basename(asset.path)));
    const sizeBytes = fs.statSync(path.join(outputDirectory, asset.path)).size;
    return { fileName: `${name}.${asset.ext}`, sizeBytes };
  });
  const totalBytes = rows.reduce((sum, row) => sum + row.sizeBytes, 0);
  console.log(`${platform}: ${formatSize(totalBytes)} in ${rows.length} assets`);
  for (const { fileName, sizeBytes } of rows.sort((a, b) => b.sizeBytes - a.sizeBytes)) {
    console.log(`  ${(sizeBytes / 1000).toFixed(1).padStart(8)} kB  ${fileName}`);
  }
}

function checkBundles() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pushback-export-'));
  try {
    exportBundles(outputDirectory);
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    for (const platform of PLATFORMS) {
      const bundleFile = path.join(outputDirectory, fileMetadata[platform].bundle);
      checkSources(platform, bundleFile);
      printAssets(platform, fileMetadata[platform].assets, outputDirectory);
      checkSize(platform, bundleFile);
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles();
