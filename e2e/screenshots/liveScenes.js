/* global pushbackDev */

const MINUTE_MS = 60_000;

async function openAddCard(app) {
  await app.openRunningMatch();
  await app.tap('cards.add');
}

async function openEventLog(app) {
  await app.openRunningMatch();
  await app.tap('events.title');
}

/** Live match, Add card and the event log. */
module.exports = {
  'live-ready': (app) => app.openMatch({ playedMinutes: 0 }),
  async 'live-running'(app) {
    await app.dismissSwipeHint();
    await app.openRunningMatch();
  },
  async 'live-paused-mid-swipe'(app) {
    await app.dismissSwipeHint();
    await app.openRunningMatch();
    await app.tap('live.pause');
    await app.phone.advanceTime(18_000);
    await app.phone.drag(app.page.getByTestId('home-ball'), { deltaY: -70, startRatio: 0.8 });
  },
  async 'live-time-up'(app) {
    await app.dismissSwipeHint();
    await app.openMatch({
      playedMinutes: 29.5,
      incidents: [{ minute: 29.25, team: 'away', card: 'green', playerNumber: 9 }],
    });
    await app.phone.advanceTime(34_000);
  },
  async 'live-card-over'(app) {
    await app.dismissSwipeHint();
    await app.openRunningMatch();
    await app.phone.advanceTime(100_000);
  },
  async 'live-break-overrun'(app) {
    await app.dismissSwipeHint();
    await app.openMatch({ playedMinutes: 15 });
    await app.phone.advanceTime(2.5 * MINUTE_MS);
  },
  async 'live-indoor-corner'(app) {
    await app.dismissSwipeHint();
    await app.openMatch({
      playedMinutes: 7,
      details: { presetId: 'nl-indoor' },
      incidents: [{ minute: 3, team: 'away' }],
    });
    await app.tap('live.corner');
  },
  async 'live-undo'(app) {
    await app.openRunningMatch();
    await app.phone.swipeBall('away');
    await app.tap('live.undo');
  },
  async 'live-alerts-off'(app) {
    await app.setFake('alerts', { permission: 'denied' });
    await app.openRunningMatch();
  },
  async 'live-not-saved'(app) {
    await app.openRunningMatch();
    await app.setFake('storage', { failsWrites: true });
    await app.phone.swipeBall('home');
    await app.phone.advanceTime(1000);
  },
  async 'live-time-changed'(app) {
    await app.openRunningMatch();
    await app.page.clock.setSystemTime(new Date('2027-01-10T09:00:00Z'));
    await app.phone.advanceTime(6000);
  },
  async 'live-menu'(app) {
    await app.openRunningMatch();
    await app.tap('common.moreOptions');
  },
  async 'live-locked'(app) {
    await app.dismissSwipeHint();
    await app.openRunningMatch();
    await app.openMenuItem('live.lockScreen');
  },
  async 'live-adjust-clock'(app) {
    await app.openRunningMatch();
    await app.openMenuItem('adjust.title');
    await app.tap('adjust.subtractStep', 'button', {
      step: await app.translate('units.seconds', { seconds: 10 }),
    });
  },
  async 'live-end-period-dialog'(app) {
    await app.openRunningMatch();
    await app.tap('live.endPeriod');
  },
  async 'live-end-match-dialog'(app) {
    await app.openRunningMatch();
    await app.openMenuItem('live.endMatch');
  },
  async 'add-card'(app) {
    await openAddCard(app);
    await app.page
      .getByRole('radio')
      .nth(app.isCrowded ? 0 : 1)
      .tap();
    await app.tap('cards.colours.yellow', 'radio');
    await app.phone.tap('7');
  },
  async 'add-card-errors'(app) {
    await openAddCard(app);
    await app.tap('cards.save');
  },
  async 'add-card-red-staff'(app) {
    await openAddCard(app);
    await app.tap('live.pause');
    await app.page.getByRole('radio').first().tap();
    await app.tap('cards.colours.red', 'radio');
    await app.tap('events.staff');
  },
  async 'event-log'(app) {
    await app.openRunningMatch();
    await app.page.getByTestId('home-score').locator('../..').getByRole('button').first().tap();
    await app.tap('events.title');
  },
  async 'event-log-empty'(app) {
    await app.openMatch({ playedMinutes: 0 });
    await app.tap('events.title');
  },
  async 'event-edit-card'(app) {
    await openEventLog(app);
    await app.tap('cards.names.yellow');
  },
  async 'event-edit-error'(app) {
    await openEventLog(app);
    await app.tap('events.goal');
    await app.fill('events.minuteField', '999');
    await app.tap('common.save');
  },
  async 'event-delete-dialog'(app) {
    await openEventLog(app);
    await app.tap('events.goal');
    await app.tap('common.delete');
  },
  async 'event-card-read-only'(app) {
    await openEventLog(app);
    await app.page.evaluate(() => pushbackDev.services.billing.expireSubscription());
    await app.tap('cards.names.yellow');
  },
};
