const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');

const { launchChromium } = require('./launchChromium');
const { Phone } = require('./Phone');
const { startPreviewServer } = require('./startPreviewServer');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots/e2e');

/** Defines a test that runs `play(phone)` on a fresh install, and fails on any uncaught page error. */
function testOnPhone(title, play) {
  test(title, async (context) => {
    const server = await startPreviewServer();
    const browser = await launchChromium();
    context.after(async () => {
      await browser.close();
      server.close();
    });
    const phone = await Phone.open(browser, server.url);

    await play(phone);

    assert.deepEqual(phone.pageErrors, []);
  });
}

function saveScreenshot(phone, name) {
  return phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

module.exports = { testOnPhone, saveScreenshot };
