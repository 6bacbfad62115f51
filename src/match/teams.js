export function getOpponent(team) {
  return team === 'home' ? 'away' : 'home';
}

export function getTeamName(match, team) {
  return team === 'home' ? match.homeName : match.awayName;
}

export function getShirtColour(match, team) {
  return team === 'home' ? match.homeColour : match.awayColour;
}

/** Returns the teams from left to right as the live screens show them. */
export function getDisplayedTeams(match) {
  return match.areSidesSwapped ? ['away', 'home'] : ['home', 'away'];
}

export function swapSides(match) {
  return { ...match, areSidesSwapped: !match.areSidesSwapped };
}
