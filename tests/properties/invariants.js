// These run after every step, and node:assert takes a fraction of the time of Jest's expect.
import assert from 'node:assert/strict';

import { getCardRemainingMs } from '../../src/match/cards';
import { getPeriodMs, getRemainingMs } from '../../src/match/clock';
import { TEAMS } from '../../src/match/constants';
import { findInvalidField } from '../../src/match/integrity/findInvalidField';
import { sumValues } from '../../src/match/numbers';
import { getScore } from '../../src/match/score';
import { getShootOut } from '../../src/match/shootOut';
import { getGoalsPerPeriod } from '../../src/match/statistics';
import { selectBanners } from '../../src/redux/bannersSlice';
import { selectMatchById, selectMatches } from '../../src/redux/matchesSlice';

export function getAlertKey({ matchId, alertType, fireAtMs }) {
  return `${matchId} ${alertType} ${fireAtMs}`;
}

/** Returns the alerts of the models, past ones included, and of the shoot-outs in the store. */
export function getExpectedAlerts(simulation) {
  return [...simulation.models].flatMap(([matchId, model]) => {
    const alerts = model
      .getAlerts(simulation.settings)
      .map(([alertType, delayMs]) => ({ matchId, alertType, fireAtMs: Date.now() + delayMs }));
    const fireAtMs = getShootOut(selectMatchById(simulation.getState(), matchId))?.attemptEndsAtMs;
    return fireAtMs ? [...alerts, { matchId, alertType: 'attempt_end', fireAtMs }] : alerts;
  });
}

function assertScore(match, model) {
  const score = getScore(match);
  for (const team of TEAMS) {
    assert.ok(score[team] >= 0, `Negative score: team=${team}`);
    assert.equal(score[team], model.getGoalCount(team));
    assert.equal(score[team], sumValues(getGoalsPerPeriod(match, team)));
  }
}

function assertClock(match, model) {
  const remainingMs = getRemainingMs(match, Date.now());
  assert.ok(remainingMs >= 0 && remainingMs <= getPeriodMs(match), `remainingMs=${remainingMs}`);
  assert.deepEqual(
    [match.state, match.currentPeriod, remainingMs],
    [model.state, model.period, model.getRemainingMs()],
  );
  assert.deepEqual(
    match.cards.map((card) => getCardRemainingMs(match, card, Date.now())),
    model.getCards().map((card) => model.getCardRemainingMs(card)),
  );
}

function assertPendingAlerts(simulation) {
  // Setting the time back makes delivered alerts look pending in the fake.
  const getPendingKeys = (alerts) =>
    alerts
      .filter((alert) => alert.fireAtMs > Date.now())
      .map(getAlertKey)
      .filter((key) => !simulation.pastAlertKeys.has(key))
      .sort();
  assert.deepEqual(
    getPendingKeys(simulation.services.alerts.getPendingAlerts()),
    getPendingKeys(getExpectedAlerts(simulation)),
  );
}

function assertNothingOutlivesItsMatch(simulation) {
  const state = simulation.getState();
  const matchIds = selectMatches(state).map((match) => match.id);
  assert.deepEqual(matchIds.sort(), [...simulation.models.keys()].sort());
  assert.ok(selectBanners(state).every((banner) => simulation.models.has(banner.matchId)));
}

/** Asserts that a receiver, counting down from the last published state, agrees with the model. */
function assertCompanionReading({ services, models, isSubscriber }) {
  const { status, match } = services.companion.publishedStates.at(-1);
  assert.equal(status === 'subscription_needed', !isSubscriber);
  if (match === null) {
    assert.ok(!isSubscriber || [...models.values()].every((model) => model.state === 'finished'));
    return;
  }
  const model = models.get(match.id);
  const playedMs =
    match.runningSinceMs === null
      ? 0
      : Math.min(Date.now() - match.runningSinceMs, match.remainingMs);
  assert.deepEqual(
    [match.homeScore, match.awayScore, match.remainingMs - playedMs],
    [
      ...TEAMS.map((team) => model.getGoalCount(team)),
      match.state === 'break' ? 0 : model.getRemainingMs(),
    ],
  );
  if (model.state !== 'finished') {
    const getActiveValues = (valuesMs) =>
      valuesMs.filter((valueMs) => valueMs > 0).sort((first, second) => first - second);
    assert.deepEqual(
      getActiveValues(match.cards.map((card) => card.remainingMs - playedMs)),
      getActiveValues(model.getCards().map((card) => model.getCardRemainingMs(card))),
    );
  }
}

export function assertInvariants(simulation) {
  assertNothingOutlivesItsMatch(simulation);
  for (const match of simulation.getMatches()) {
    const model = simulation.models.get(match.id);
    assert.equal(findInvalidField(match), null);
    assertScore(match, model);
    assertClock(match, model);
  }
  assertPendingAlerts(simulation);
  assertCompanionReading(simulation);
}
