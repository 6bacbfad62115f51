/* eslint jest/expect-expect: ['error', { assertFunctionNames: ['expect', 'checkSequences'] }] */
import * as fc from 'fast-check';

import { getCardState } from '../../src/match/cards';
import { getResult } from '../../src/match/result';
import { assertInvariants, getAlertKey } from './invariants';
import { getPropertyOptions, PROPERTY_TIMEOUT_MS } from './propertyOptions';
import { runSequence } from './runSequence';
import { sequenceArbitrary } from './sequenceArbitrary';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

beforeEach(() => jest.useFakeTimers());

function checkSequences(defaultRunCount, checkSequence) {
  const property = fc.asyncProperty(sequenceArbitrary, checkSequence);
  return fc.assert(property, getPropertyOptions(defaultRunCount));
}

function getOutcome({ getMatches, getState, services, pastAlertKeys }) {
  const pendingAlerts = services.alerts
    .getPendingAlerts()
    .filter((alert) => !pastAlertKeys.has(getAlertKey(alert)))
    .sort((first, second) => first.id.localeCompare(second.id));
  return { matches: getMatches(), settings: getState().settings, pendingAlerts };
}

function splitWait(step) {
  if (step.type !== 'wait') {
    return [step];
  }
  const partMs = Math.floor(step.durationMs / 7);
  const durationsMs = [...Array(6).fill(partMs), step.durationMs - 6 * partMs];
  return durationsMs.map((durationMs) => ({ type: 'wait', durationMs }));
}

test('keeps every invariant after every step', async () => {
  await checkSequences(150, (steps) => runSequence(steps, assertInvariants));
});

test('gives the same outcome for many small waits as for one long one', async () => {
  await checkSequences(25, async (steps) => {
    const expectedOutcome = await runSequence(steps, getOutcome);

    expect(await runSequence(steps.flatMap(splitWait), getOutcome)).toEqual(expectedOutcome);
  });
});

test('gives the same outcome with a restart after every step', async () => {
  await checkSequences(15, async (steps) => {
    const expectedOutcome = await runSequence(steps, getOutcome);
    const stepsWithRestarts = steps.flatMap((step) => [step, { type: 'restart' }]);

    expect(await runSequence(stepsWithRestarts, getOutcome)).toEqual(expectedOutcome);
  });
});

test('generates sequences that reach the rare states', async () => {
  const predicatesByName = {
    'fourth period': (match) => match.currentPeriod >= 4,
    'full time by the clock': (match) =>
      match.state === 'finished' && match.periodElapsedMs === match.periodSeconds * 1000,
    'card expired in play': (match) =>
      match.state === 'running' &&
      match.cards.some((card) => getCardState(match, card, Date.now()) === 'expired'),
    'cancelled goal': (match) => match.events.some((event) => event.delta === -1),
    'pause by a time change': (match) => match.isPausedByTimeChange,
    'attempt timer': (match) => match.shootOut?.attemptEndsAtMs > Date.now(),
    'decided shoot-out': (match) => getResult(match).shootOutScore !== null,
    'second match running': (match) => match.id === 'second' && match.state === 'running',
  };
  const unreachedNames = new Set(Object.keys(predicatesByName));

  for (const steps of fc.sample(sequenceArbitrary, { numRuns: 150, seed: 2024 })) {
    await runSequence(steps, ({ getMatches }) =>
      [...unreachedNames]
        .filter((name) => getMatches().some(predicatesByName[name]))
        .forEach((name) => unreachedNames.delete(name)),
    );
    if (unreachedNames.size === 0) {
      break;
    }
  }

  expect([...unreachedNames]).toEqual([]);
});
