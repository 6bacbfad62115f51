import { TEAMS } from './constants';
import { getShirtColour, getTeamName } from './teams';
import { getNameKey } from './textInput';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’]/g;

function getSearchKey(text) {
  return getNameKey(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'");
}

/** Returns a predicate for names that contain `query`, ignoring case, spacing and accents. */
function createNameFilter(query) {
  const queryKey = getSearchKey(query);
  // The same few teams recur in many matches, and normalizing a name is the costly step.
  const resultsByName = new Map();
  return (name) => {
    if (!resultsByName.has(name)) {
      resultsByName.set(name, getSearchKey(name).includes(queryKey));
    }
    return resultsByName.get(name);
  };
}

export function filterMatchesByTeam(matches, query) {
  if (query.trim() === '') {
    return matches;
  }
  const matchesQuery = createNameFilter(query);
  return matches.filter((match) => matchesQuery(match.homeName) || matchesQuery(match.awayName));
}

/** Returns each distinct `{ name, colour }` of `matches`, with the colour of its first match. */
export function getKnownTeams(matches) {
  const teamsByName = new Map();
  for (const match of matches) {
    for (const team of TEAMS) {
      const name = getTeamName(match, team);
      if (!teamsByName.has(name)) {
        teamsByName.set(name, { name, colour: getShirtColour(match, team) });
      }
    }
  }
  return [...teamsByName.values()];
}

/** Returns up to `limit` of `knownTeams` that contain `query` and are not in `excludedNames`. */
export function suggestTeams(knownTeams, { query, excludedNames, limit }) {
  const matchesQuery = createNameFilter(query);
  const suggestions = [];
  for (const team of knownTeams) {
    if (suggestions.length === limit) {
      break;
    }
    if (matchesQuery(team.name) && !excludedNames.includes(team.name)) {
      suggestions.push(team);
    }
  }
  return suggestions;
}
