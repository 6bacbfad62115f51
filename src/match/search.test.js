import { filterMatchesByTeam, getKnownTeams, suggestTeams } from './search';

const matches = [
  {
    homeName: 'Rot-Weiss Köln',
    homeColour: 'red',
    awayName: "'s-Hertogenbosch",
    awayColour: 'yellow',
  },
  {
    homeName: 'Castle Hill (U16)',
    homeColour: 'navy',
    awayName: 'Rot-Weiss Köln',
    awayColour: 'white',
  },
  { homeName: 'भारत', homeColour: 'blue', awayName: 'Harbour', awayColour: 'orange' },
];

describe('search', () => {
  test.each([
    ['', [0, 1, 2]],
    ['  ', [0, 1, 2]],
    ['HARB', [2]],
    ['koln', [0, 1]],
    ['Köln', [0, 1]],
    [' castle  hill ', [1]],
    ['’s-Hert', [0]],
    ['(U16', [1]],
    ['भार', [2]],
    ['.*', []],
  ])('for "%s" finds the matches at %j', (query, expectedIndexes) => {
    expect(filterMatchesByTeam(matches, query).map((match) => matches.indexOf(match))).toEqual(
      expectedIndexes,
    );
  });
});

describe('suggestions', () => {
  function getSuggestedNames(options) {
    const teams = suggestTeams(getKnownTeams(matches), {
      query: '',
      excludedNames: [],
      limit: 10,
      ...options,
    });
    return teams.map((team) => team.name);
  }

  test('offer each team once, with the shirt of its first match in the list', () => {
    expect(getKnownTeams(matches).filter((team) => team.name === 'Rot-Weiss Köln')).toEqual([
      { name: 'Rot-Weiss Köln', colour: 'red' },
    ]);
  });

  test('keep the order of the matches and stop at the limit', () => {
    expect(getSuggestedNames({ limit: 3 })).toEqual([
      'Rot-Weiss Köln',
      "'s-Hertogenbosch",
      'Castle Hill (U16)',
    ]);
  });

  test('narrow to the names that contain the typed text', () => {
    expect(getSuggestedNames({ query: 'bo' })).toEqual(["'s-Hertogenbosch", 'Harbour']);
  });

  test('omit a name that is already in the form', () => {
    expect(getSuggestedNames({ query: 'bo', excludedNames: ['Harbour'] })).toEqual([
      "'s-Hertogenbosch",
    ]);
  });
});
