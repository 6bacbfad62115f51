import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

/** Returns `dispatchCommand(actionCreator, fields)` for the commands of one match. */
export function useMatchCommand(matchId) {
  const dispatch = useDispatch();
  return useCallback(
    (actionCreator, fields) => dispatch(actionCreator({ matchId, ...fields })),
    [dispatch, matchId],
  );
}
