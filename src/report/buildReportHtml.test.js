import {
  addDefaultCard,
  applySteps,
  createReadyMatch,
  playMatch,
  playShootOut,
} from '../../tests/helpers/matchFixtures';
import { adjustClock } from '../match/clockCorrections';
import { addGoal } from '../match/score';
import { swapSides } from '../match/teams';
import { endMatch, startClock } from '../match/transitions';
import { buildReportHtml } from './buildReportHtml';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

/** Returns the text of the report's body, with entities left as they are. */
function getReportText(match) {
  const [, body] = buildReportHtml(match).split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function playFinishedMatch(steps = [], details = {}) {
  return playMatch([...steps, [1200, endMatch]], details);
}

describe('page', () => {
  test('is A4 with 36 pt margins and printed backgrounds', () => {
    const source = buildReportHtml(playFinishedMatch()).replace(/\s+/g, ' ');

    expect(source).toContain('@page { size: A4; margin: 36pt; }');
    expect(source).toContain('-webkit-print-color-adjust: exact;');
  });

  test('loads no external asset', () => {
    expect(buildReportHtml(playShootOut('10 10 10'))).not.toMatch(
      /https?:|url\(|src=|href=|@import/,
    );
  });
});

describe('score and details', () => {
  test('shows the home team first even when the sides are swapped', () => {
    const match = playFinishedMatch([
      [60, addGoal, { team: 'home' }],
      [70, swapSides],
    ]);

    expect(getReportText(match)).toContain('Match report Full time Riverside 1–0 Northgate');
  });

  test.each([
    'Start time 14:30',
    '10 Jan 2027',
    'Variant Outdoor',
    'Playing time 4 × 17.5 min',
    'Rules Netherlands · Club',
    'Temperature 0 °C',
    'Location Pitch 2',
    'Notes Wet turf',
  ])('shows "%s"', (expectedText) => {
    const details = {
      presetId: 'nl-outdoor-club',
      location: 'Pitch 2',
      temperature: 0,
      notes: 'Wet turf',
    };

    expect(getReportText(playFinishedMatch([], details))).toContain(expectedText);
  });

  test('omits the details that were left blank', () => {
    expect(getReportText(playFinishedMatch())).not.toMatch(/Location|Temperature|Notes|null/);
  });

  test('omits the start time of a match whose clock never ran', () => {
    const match = applySteps(createReadyMatch(), [[0, endMatch]]);

    expect(getReportText(match)).not.toContain('Start time');
  });
});

describe('statistics and timeline', () => {
  const steps = [
    [330, addGoal, { team: 'home' }],
    [510, addDefaultCard, { team: 'away' }],
    [900, startClock],
    [930, addGoal, { team: 'away' }],
    [1000, addDefaultCard, { colour: 'red', playerNumber: null }],
  ];

  test('counts goals per period, with a dash for an unplayed one, and cards per colour', () => {
    expect(getReportText(playFinishedMatch(steps))).toContain(
      'Q1 Q2 Q3 Q4 Total Riverside 1 0 – – 1 0 0 1 Northgate 0 1 – – 1 1 0 0',
    );
  });

  test('puts home events before the minute and away events after it, with the running score', () => {
    expect(getReportText(playFinishedMatch(steps))).toContain(
      '1st quarter 1–0 Goal 6′ 9′ Green card · #7 · 2 min 2nd quarter 16′ 1–1 Goal Red card · Staff 17′',
    );
  });

  test('says that a period had no goals or cards', () => {
    expect(getReportText(playFinishedMatch())).toContain('1st quarter No goals or cards');
  });

  test('lists a clock adjustment', () => {
    const match = playFinishedMatch([[300, adjustClock, { adjustmentMs: 40_000 }]]);

    expect(getReportText(match)).toContain('6′ · Clock adjusted · +0:40 of play');
  });

  test('lists every one of 200 events', () => {
    const goalSteps = Array.from({ length: 200 }, (_, index) => [index, addGoal, { team: 'home' }]);

    expect(getReportText(playFinishedMatch(goalSteps)).match(/\d+–0 Goal/g)).toHaveLength(200);
  });
});

describe('shoot-out', () => {
  test('shows its result beside the score', () => {
    expect(getReportText(playShootOut('11 10 10 00'))).toContain('2–2 (3–1 shoot-out)');
  });

  test('names the winner', () => {
    expect(getReportText(playShootOut('01 01 01'))).toContain('Northgate win the shoot-out');
  });

  test('marks the attempts of each team in order, sudden death included', () => {
    const source = buildReportHtml(playShootOut('11 10', { attemptsPerTeam: 1 }));
    const [, attemptRows] = source.match(/<h2>Shoot-out<\/h2>(.*?)<\/table>/s);

    expect(attemptRows.match(/Riverside|Northgate|Scored|Missed/g).join(' ')).toBe(
      'Riverside Scored Missed Northgate Scored Scored',
    );
  });

  test('gives no result while it is undecided', () => {
    expect(getReportText(playShootOut('10'))).not.toMatch(/shoot-out\)|win the|null/);
  });

  test('has no section before the first attempt', () => {
    expect(getReportText(playShootOut(''))).not.toContain('Shoot-out');
  });
});

describe.each(['homeName', 'awayName', 'location', 'notes'])('%s', (field) => {
  test.each([
    ['<b>A&B</b>', '&lt;b&gt;A&amp;B&lt;/b&gt;'],
    ['<!--', '&lt;!--'],
    ['A$&B', 'A$&amp;B'],
    ['{{count}}', '{{count}}'],
    ['$t(key)', '$t(key)'],
  ])('shows %s as typed', (text, expectedText) => {
    const match = playShootOut(field === 'awayName' ? '01 01 01' : '10 10 10');
    const plainSource = buildReportHtml({ ...match, [field]: 'PLAIN' });

    const source = buildReportHtml({ ...match, [field]: text });

    expect(source).toContain(expectedText);
    expect(source).toBe(plainSource.split('PLAIN').join(expectedText));
  });
});
