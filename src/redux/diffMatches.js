// This runs on every command, and without a JIT compiler a loop is much faster than filter().
function getDifferingElements(list, otherList) {
  const elements = [];
  for (let index = 0; index < list.length; index += 1) {
    if (list[index] !== otherList[index]) {
      elements.push(list[index]);
    }
  }
  return elements;
}

/** Compares two versions of the match list by reference: `{ changedMatches, removedIds }`. */
export function diffMatches(previousMatches, matches) {
  // A command replaces one element in place, so these are nearly always one match each.
  const outgoing = getDifferingElements(previousMatches, matches);
  const incoming = getDifferingElements(matches, previousMatches);

  const outgoingMatches = new Set(outgoing);
  const incomingIds = new Set(incoming.map((match) => match.id));
  return {
    changedMatches: incoming.filter((match) => !outgoingMatches.has(match)),
    removedIds: outgoing.map((match) => match.id).filter((id) => !incomingIds.has(id)),
  };
}
