const DRAWN_MATCH = {
  details: { presetId: 'fih-outdoor' },
  incidents: [
    { minute: 12, team: 'home', playerNumber: 9 },
    { minute: 49, team: 'away', playerNumber: 3 },
  ],
};

function createSummaryScene(buttonKey) {
  return async (app) => {
    await app.openFinishedMatch();
    await app.tap(buttonKey);
  };
}

async function continueShootOut(app, shootOutAttempts) {
  await app.openMatch({ ...DRAWN_MATCH, shootOutAttempts });
  await app.tap('shootOut.continue');
}

/** The match summary and the shoot-out. */
module.exports = {
  async summary(app) {
    await app.subscribe();
    await app.openFinishedMatch();
  },
  async 'summary-details'(app) {
    await app.openFinishedMatch();
    await app.scrollTo('form.playingTime');
  },
  'summary-goalless-draw': (app) => app.openMatch({}),
  async 'summary-corner-after-time'(app) {
    await app.openMatch({ playedMinutes: 59.75, incidents: [{ minute: 12, team: 'home' }] });
    await app.tap('live.corner');
    await app.phone.advanceTime(16_000);
  },
  async 'summary-add-card'(app) {
    await app.subscribe();
    await app.openFinishedMatch();
    await app.openMenuItem('cards.add');
  },
  'summary-menu': createSummaryScene('common.moreOptions'),
  'summary-goal-after-time': createSummaryScene('summary.goalAfterTime'),
  'summary-correct-score': createSummaryScene('summary.correctScore'),
  async 'summary-export-failed'(app) {
    await app.subscribe();
    await app.setFake('sharing', { isFailing: true });
    await app.openFinishedMatch();
    await app.tap('summary.exportReport');
  },
  'summary-shoot-out': (app) =>
    app.openMatch({
      ...DRAWN_MATCH,
      shootOutAttempts: [true, false, true, true, true, false, false, false],
    }),
  async 'shoot-out-setup'(app) {
    await app.openMatch(DRAWN_MATCH);
    await app.tap('shootOut.offer');
  },
  async 'shoot-out-attempt'(app) {
    await continueShootOut(app, [true, false, true]);
    await app.tap('shootOut.startTimer');
  },
  'shoot-out-sudden-death': (app) => continueShootOut(app, Array(13).fill(true)),
  async 'shoot-out-decided'(app) {
    await continueShootOut(app, [true, false, true, false, true]);
    await app.tap('shootOut.missed');
  },
  async 'shoot-out-delete-dialog'(app) {
    await continueShootOut(app, [true]);
    await app.openMenuItem('shootOut.deleteAction');
  },
};
