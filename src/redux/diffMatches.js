/** Compares two versions of the match list by reference: `{ changedMatches, removedIds }`. */
export function diffMatches(previousMatches, matches) {
  // A command replaces one element in place, so these are nearly always one match each.
  const outgoing = previousMatches.filter((match, index) => match !== matches[index]);
  const incoming = matches.filter((match, index) => match !== previousMatches[index]);

  const outgoingMatches = new Set(outgoing);
  const incomingIds = new Set(incoming.map((match) => match.id));
  return {
    changedMatches: incoming.filter((match) => !outgoingMatches.has(match)),
    removedIds: outgoing.map((match) => match.id).filter((id) => !incomingIds.has(id)),
  };
}
