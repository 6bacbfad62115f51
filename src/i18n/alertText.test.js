import { addDefaultCard, createStepsToPeriod, playMatch } from '../../tests/helpers/matchFixtures';
import { getImpliedAlerts } from '../match/alerts';
import { startCornerTimer } from '../match/penaltyCorner';
import { startAttemptTimer, startShootOut } from '../match/shootOut';
import { endMatch, pauseClock } from '../match/transitions';
import { describeAlert } from './alertText';

const ALL_REMINDERS = { remindPaused: true, remindOneMinuteLeft: true, remindBreakOver: true };

function describeFirstAlert(match, alertType) {
  const alerts = getImpliedAlerts(match, ALL_REMINDERS);
  return describeAlert(
    match,
    alerts.find((alert) => alert.alertType === alertType),
  );
}

test.each([
  ['period_end', 'Time! End of 2nd quarter', createStepsToPeriod(2)],
  ['period_end', 'Time! End of match', createStepsToPeriod(4)],
  ['card_expiry', 'Green card over: #7 Riverside may return', [[10, addDefaultCard]]],
  [
    'card_expiry',
    'Green card over: Riverside staff may return',
    [[10, addDefaultCard, { playerNumber: null }]],
  ],
  [
    'card_expiry',
    'Green card over: #7 Riverside is still suspended',
    [
      [10, addDefaultCard],
      [20, addDefaultCard, { colour: 'red' }],
    ],
  ],
  ['pause_reminder', 'The clock is still paused', [[10, pauseClock]]],
  ['one_minute_left', 'One minute left', []],
  ['break_over', 'The break is over', []],
  ['corner_warning', 'Penalty corner: 10 seconds left', [[10, startCornerTimer]]],
  ['corner_end', 'Penalty corner: time is up', [[10, startCornerTimer]]],
  [
    'attempt_end',
    'Shoot-out: time is up',
    [
      [10, endMatch],
      [20, startShootOut, { firstTeam: 'home', attemptsPerTeam: 5, attemptSeconds: 8 }],
      [30, startAttemptTimer],
    ],
  ],
])('%s says "%s" and names the match', (alertType, title, steps) => {
  expect(describeFirstAlert(playMatch(steps), alertType)).toEqual({
    title,
    body: 'Riverside v Northgate',
  });
});

test.each(['<b>A&B</b>', '<!--', 'A$&B', '{{count}}', '$t(key)'])(
  'shows the team name %s as typed',
  (homeName) => {
    const match = playMatch([[10, addDefaultCard]], { homeName });

    expect(describeFirstAlert(match, 'card_expiry')).toEqual({
      title: `Green card over: #7 ${homeName} may return`,
      body: `${homeName} v Northgate`,
    });
  },
);
