import { getMatchDateMs } from '../../match/details';

function getGroupKey(dateMs, today) {
  // Date's getters, because Luxon is several times slower over thousands of matches.
  const date = new Date(dateMs);
  const isToday =
    date.getDate() === today.getDate() &&
    date.getMonth() === today.getMonth() &&
    date.getFullYear() === today.getFullYear();
  return isToday ? 'today' : `${date.getFullYear()}-${date.getMonth()}`;
}

/** Returns `{ match, isToday, isFirst, isLast }` per match, grouped into today and months. */
export function getListItems(sortedMatches, nowMs) {
  const today = new Date(nowMs);
  const groupKeys = sortedMatches.map((match) => getGroupKey(getMatchDateMs(match), today));
  return sortedMatches.map((match, index) => ({
    match,
    isToday: groupKeys[index] === 'today',
    isFirst: groupKeys[index] !== groupKeys[index - 1],
    isLast: groupKeys[index] !== groupKeys[index + 1],
  }));
}
