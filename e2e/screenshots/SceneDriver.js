/* global pushbackDev */

/** Arranges a scene on a Phone, and names controls by translation key so that any language works. */
class SceneDriver {
  constructor(phone, { isCrowded }) {
    this.phone = phone;
    this.page = phone.page;
    this.isCrowded = isCrowded;
  }

  translate(key, values) {
    return this.page.evaluate((args) => pushbackDev.i18n.t(...args), [key, values]);
  }

  /** Taps the topmost control whose name starts with the text of `key`. */
  async tap(key, role = 'button', values = {}) {
    const text = await this.translate(key, values);
    const name = new RegExp(`^${text.replace(/[.*+?^$()[\]]/g, '\\$&')}`);
    await this.page.getByRole(role, { name }).last().tap();
  }

  async fill(key, text) {
    await this.phone.fill(await this.translate(key), text);
  }

  async openMenuItem(key) {
    await this.tap('common.moreOptions');
    await this.tap(key, 'menuitem');
  }

  /** Sets properties of a fake service, such as `{ isOffline: true }`. */
  setFake(serviceName, properties) {
    return this.page.evaluate(
      (args) => {
        Object.assign(pushbackDev.services[args.serviceName], args.properties);
      },
      { serviceName, properties },
    );
  }

  subscribe() {
    return this.page.evaluate(() => pushbackDev.services.billing.grantSubscription());
  }

  /** Takes effect at the next restart. */
  dismissSwipeHint() {
    const row = JSON.stringify({ schemaVersion: 1, data: { hasSeenSwipeHint: true } });
    return this.page.evaluate(
      (text) => pushbackDev.services.storage.multiSet([['pushback:settings', text]]),
      row,
    );
  }

  async restart() {
    await this.page.evaluate(() => pushbackDev.restartApp());
  }

  /** Stores the sample matches, or in a crowded variant the matches at the limits. */
  async loadSamples() {
    await this.page.evaluate((isCrowded) => {
      const { buildCrowdedMatches, buildSampleMatches, services, storeMatches } = pushbackDev;
      const matches = (isCrowded ? buildCrowdedMatches : buildSampleMatches)(Date.now());
      return storeMatches(services.storage, matches);
    }, this.isCrowded);
    await this.restart();
  }

  openRow(matchId) {
    return this.page.getByTestId(`row-${matchId}`).tap();
  }

  async openRunningMatch() {
    await this.subscribe();
    await this.loadSamples();
    await this.openRow(this.isCrowded ? 'crowded-running' : 'sample-running');
  }

  async openFinishedMatch() {
    await this.loadSamples();
    await this.openRow(this.isCrowded ? 'crowded-finished' : 'sample-league');
  }

  /** Stores and opens the match that `buildMatch` makes of `options`. */
  async openMatch(options) {
    await this.page.evaluate(
      (args) => {
        const { buildCrowdedMatches, buildMatch, services, storeMatches } = pushbackDev;
        const [{ homeName, awayName }] = buildCrowdedMatches(Date.now());
        const details = { ...args.options.details, ...(args.isCrowded && { homeName, awayName }) };
        return storeMatches(services.storage, [
          buildMatch({ id: 'scene', nowMs: Date.now(), ...args.options, details }),
        ]);
      },
      { options, isCrowded: this.isCrowded },
    );
    await this.restart();
    await this.openRow('scene');
  }

  async scrollTo(key) {
    const element = this.page.getByText(await this.translate(key), { exact: true }).last();
    await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  }
}

module.exports = { SceneDriver };
