import { buildMatch } from './buildMatch';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// All teams are fictional.

const LEAGUE_INCIDENTS = [
  { minute: 5.5, team: 'home', playerNumber: 10 },
  { minute: 8.4, team: 'away', card: 'green', playerNumber: 7 },
  { minute: 18.2, team: 'home' },
  { minute: 20.4, team: 'home', card: 'yellow', playerNumber: 14 },
  { minute: 20.466, team: 'away', card: 'green', playerNumber: 9 },
  { minute: 27.5, team: 'away', playerNumber: 11 },
  { minute: 52.3, team: 'home', playerNumber: 4 },
];

/** Returns a day's and a month's matches: one running, and the others finished. */
export function buildSampleMatches(nowMs) {
  const conditions = { location: 'Pitch 2', temperature: 12 };
  return [
    buildMatch({
      id: 'sample-running',
      nowMs,
      playedMinutes: 21.6,
      details: conditions,
      incidents: LEAGUE_INCIDENTS.slice(0, 5),
    }),
    buildMatch({
      id: 'sample-league',
      nowMs: nowMs - 2.5 * HOUR_MS,
      details: {
        ...conditions,
        homeName: 'Harbour U16',
        awayName: 'Castle Hill',
        homeColour: 'orange',
        awayColour: 'navy',
        notes: 'Pitch watered at half-time.',
      },
      incidents: LEAGUE_INCIDENTS,
    }),
    buildMatch({
      id: 'sample-shoot-out',
      nowMs: nowMs - 22 * DAY_MS,
      details: {
        presetId: 'nl-indoor',
        homeName: 'Oakfield',
        awayName: 'Castle Hill',
        homeColour: 'green',
        awayColour: 'navy',
      },
      incidents: [
        { minute: 3.2, team: 'away', playerNumber: 8 },
        { minute: 14.5, team: 'home', playerNumber: 5 },
        { minute: 26.1, team: 'home', playerNumber: 5 },
        { minute: 38.9, team: 'away', playerNumber: 2 },
      ],
      shootOutAttempts: [true, true, true, false, true],
    }),
    buildMatch({
      id: 'sample-indoor',
      nowMs: nowMs - 22 * DAY_MS - 3 * HOUR_MS,
      details: {
        presetId: 'nl-indoor',
        homeName: 'Northgate',
        awayName: 'Harbour',
        homeColour: 'white',
        awayColour: 'orange',
      },
      incidents: [...'ahaahhaaha'].map((letter, index) => ({
        minute: 2 + index * 3.9,
        team: letter === 'h' ? 'home' : 'away',
      })),
    }),
  ];
}

/** Returns a running and a finished match at the limits: 30-character names, 14–12, eight periods. */
export function buildCrowdedMatches(nowMs) {
  const details = {
    presetId: null,
    homeName: 'Hockeyclub Großwaldhausen 1899',
    awayName: 'Turngemeinde Niederwiesenbach2',
    homeColour: 'maroon',
    awayColour: 'sky',
    periodCount: 8,
    periodSeconds: 1050,
    location: 'Bezirkssportanlage am Niederwiesenbacher Stadtwald, Kunstrasenplatz 2',
    temperature: -2.5,
  };
  const goals = Array.from({ length: 26 }, (_, index) => ({
    minute: 2 + index * 4.5,
    team: index % 2 === 0 || index === 25 ? 'home' : 'away',
    playerNumber: 70 + index,
  }));
  const cards = [
    { minute: 126, team: 'home', card: 'yellow', playerNumber: 88, durationSeconds: 900 },
    { minute: 127, team: 'away', card: 'yellow', playerNumber: 23, durationSeconds: 600 },
    { minute: 128, team: 'away', card: 'yellow' },
    { minute: 129, team: 'home', card: 'green', playerNumber: 7 },
    { minute: 129.5, team: 'home', card: 'green', playerNumber: 88 },
    { minute: 129.8, team: 'away', card: 'red', playerNumber: 99 },
  ];
  const incidents = [...goals, ...cards];
  return [
    buildMatch({ id: 'crowded-running', nowMs, playedMinutes: 130, details, incidents }),
    buildMatch({ id: 'crowded-finished', nowMs: nowMs - 3 * HOUR_MS, details, incidents }),
  ];
}
