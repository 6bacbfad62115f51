/* global pushbackDev */

const SAVE = 'common.save';

async function openFilledForm(app) {
  await app.tap('matches.newMatch');
  await app.fill('form.homeTeam', app.isCrowded ? 'Hockeyclub Großwaldhausen 1899' : 'Riverside');
  await app.fill('form.awayTeam', 'Northgate');
  await app.tap('form.rules');
  await app.tap('countries.NL', 'radio');
}

function swipeFirstRow(app, methodName) {
  return app.phone[methodName](app.page.getByTestId(/^row-/).first(), { deltaX: -130 });
}

/** The list, the match form, and the screens that come before the navigator. */
module.exports = {
  'matches-empty': async () => {},
  matches: (app) => app.loadSamples(),
  async 'matches-swiping'(app) {
    await app.loadSamples();
    await swipeFirstRow(app, 'drag');
  },
  async 'matches-delete-dialog'(app) {
    await app.loadSamples();
    await swipeFirstRow(app, 'swipe');
  },
  async 'matches-search'(app) {
    await app.loadSamples();
    await app.tap('matches.search');
    await app.page.getByRole('searchbox').fill('harb');
  },
  async 'matches-search-no-results'(app) {
    await app.loadSamples();
    await app.tap('matches.search');
    await app.page.getByRole('searchbox').fill('Zebra');
  },
  async 'matches-unreadable-row'(app) {
    await app.page.evaluate(() =>
      pushbackDev.services.storage.multiSet([['pushback:match:x', '{']]),
    );
    await app.loadSamples();
  },
  async 'storage-loading'(app) {
    await app.page.evaluate(() => {
      pushbackDev.services.storage.getAllKeys = () => new Promise(() => {});
    });
    await app.restart();
  },
  async 'storage-read-failed'(app) {
    await app.setFake('storage', { failsReads: true });
    await app.restart();
  },
  async crash(app) {
    await app.page.evaluate(() => {
      pushbackDev.services.alerts.onOpen = () => {
        throw new Error('Deliberate error for the crash scene');
      };
    });
    await app.loadSamples();
  },
  async 'match-not-found'(app) {
    await app.tap('rules.title');
    await app.page.evaluate(() => pushbackDev.services.alerts.tapAlert({ matchId: 'deleted' }));
  },
  form: openFilledForm,
  async 'form-suggestions'(app) {
    await app.loadSamples();
    await app.tap('matches.newMatch');
  },
  async 'form-details'(app) {
    await openFilledForm(app);
    await app.fill('form.location', 'Pitch 2');
    await app.fill('form.temperature', '12');
    await app.scrollTo('form.details');
  },
  async 'form-errors'(app) {
    await app.tap('matches.newMatch');
    await app.tap('form.rules');
    await app.tap('form.custom', 'radio');
    await app.fill('form.minutes', '0');
    await app.tap(SAVE);
  },
  async 'form-rules-dialog'(app) {
    await app.tap('matches.newMatch');
    await app.tap('form.rules');
  },
  async 'form-shirt-dialog'(app) {
    await app.tap('matches.newMatch');
    await app.tap('form.homeShirt');
  },
  async 'form-discard-dialog'(app) {
    await openFilledForm(app);
    await app.tap('common.back');
  },
  async 'form-started'(app) {
    await app.openRunningMatch();
    await app.openMenuItem('form.editTitle');
  },
};
