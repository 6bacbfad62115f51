/* global pushbackDev */

async function openPaywall(app, billingProperties = {}) {
  await app.setFake('billing', billingProperties);
  await app.tap('settings.title');
  await app.tap('settings.subscribe');
}

async function startPurchase(app, billingProperties) {
  await openPaywall(app);
  await app.page.getByRole('radio').first().waitFor();
  await app.setFake('billing', billingProperties);
  await app.tap('paywall.purchase');
}

function createSettingsScene(rowKey) {
  return async (app) => {
    await app.tap('settings.title');
    await app.tap(rowKey);
  };
}

/** Imports the first `length` characters of a backup of the sample matches. */
async function importBackup(app, length) {
  const backup = await app.page.evaluate(() =>
    pushbackDev.serializeBackup(pushbackDev.buildSampleMatches(Date.now()), Date.now()),
  );
  await app.tap('settings.title');
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('backup.import'),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backup.slice(0, length)),
  });
}

/** The Paywall, Rules, Settings and About. */
module.exports = {
  paywall: openPaywall,
  'paywall-loading': (app) => openPaywall(app, { isSlow: true }),
  'paywall-unavailable': (app) => openPaywall(app, { failureCode: 'unavailable' }),
  'paywall-purchasing': (app) => startPurchase(app, { isSlow: true }),
  async 'paywall-timeout'(app) {
    await startPurchase(app, { isSlow: true });
    await app.phone.advanceTime(15_000);
  },
  async 'paywall-refused'(app) {
    await startPurchase(app, { failureCode: 'refused' });
    await app.phone.advanceTime(600);
  },
  async 'paywall-subscribed'(app) {
    await openPaywall(app);
    await app.subscribe();
  },
  rules: (app) => app.tap('rules.title'),
  async 'rules-offline'(app) {
    await app.setFake('connectivity', { isOffline: true });
    await app.tap('rules.title');
    await app.scrollTo('countries.NL');
    await app.tap('countries.NL', 'link');
  },
  settings: (app) => app.tap('settings.title'),
  async 'settings-subscribed'(app) {
    await app.subscribe();
    await app.tap('settings.title');
  },
  async 'settings-end'(app) {
    await app.tap('settings.title');
    await app.scrollTo('about.title');
  },
  'settings-country-dialog': createSettingsScene('settings.defaultCountry'),
  'settings-variant-dialog': createSettingsScene('settings.defaultVariant'),
  'settings-appearance-dialog': createSettingsScene('settings.appearance'),
  'settings-language-dialog': createSettingsScene('settings.language'),
  'settings-icon-dialog': createSettingsScene('settings.appIcon'),
  'settings-test-alert': createSettingsScene('settings.testAlert'),
  'settings-import-dialog': (app) => importBackup(app, Infinity),
  async 'settings-import-nothing-new'(app) {
    await app.loadSamples();
    await importBackup(app, Infinity);
  },
  'settings-import-refused': (app) => importBackup(app, 500),
  about: createSettingsScene('about.title'),
};
