import { useSelector } from 'react-redux';

import { selectMatchById } from '../redux/matchesSlice';

/** Returns the match, or undefined once it has been deleted. */
export function useMatch(matchId) {
  return useSelector((state) => selectMatchById(state, matchId));
}
