// Checks what can be checked of the native code without Xcode or the Android SDK.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { checkAndroidProject } = require('./native/checkAndroidProject');
const { checkAutolinking } = require('./native/checkAutolinking');
const { checkIosProject } = require('./native/checkIosProject');
const { checkSyntax } = require('./native/checkSyntax');
const { runPrebuild } = require('./native/runPrebuild');

async function checkNative() {
  checkSyntax();
  checkAutolinking();

  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pushback-prebuild-'));
  try {
    runPrebuild(outputDirectory);
    checkIosProject(path.join(outputDirectory, 'ios'));
    await checkAndroidProject(path.join(outputDirectory, 'android'));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkNative().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
