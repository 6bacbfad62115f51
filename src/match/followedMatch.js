import { hasStarted } from './details';

function findLastActivated(matches) {
  return matches.reduce(
    (latest, match) => (latest && latest.activatedAtMs >= match.activatedAtMs ? latest : match),
    null,
  );
}

/**
 * Returns the match that the watch and lock screen follow: the one created, started or resumed
 * last. A ready match does not displace one whose clock has run since it was created, so pausing
 * from the watch never switches to the next match of the day.
 */
export function findFollowedMatch(unfinishedMatches) {
  const latestMatch = findLastActivated(unfinishedMatches);
  if (latestMatch === null || hasStarted(latestMatch)) {
    return latestMatch;
  }
  const hasRunSince = (match) => (match.stoppedAtMs ?? Infinity) > latestMatch.activatedAtMs;
  return findLastActivated(unfinishedMatches.filter(hasStarted).filter(hasRunSince)) ?? latestMatch;
}
