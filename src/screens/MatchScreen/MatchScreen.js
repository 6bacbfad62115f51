import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { MatchNotFound } from '../../components/MatchNotFound';
import { useMatch } from '../../hooks/useMatch';
import { isFinished } from '../../match/details';
import { LiveMatch } from './live/LiveMatch';
import { MatchSummary } from './summary/MatchSummary';
import { TouchLock } from './TouchLock';
import { useGoalAnnouncements } from './useGoalAnnouncements';

/**
 * Live match or Match summary, by the match's state. They share a route so that full time and
 * Reopen switch between them under any other screen, and a touch lock lasts through full time.
 */
export function MatchScreen({ navigation, route }) {
  const match = useMatch(route.params.matchId);
  const [isLocked, setIsLocked] = useState(false);
  const isLive = match !== undefined && !isFinished(match);

  useGoalAnnouncements(match);
  useEffect(() => {
    // A wet thumb at the edge of Live match must not swipe it away.
    navigation.setOptions({ gestureEnabled: Platform.OS === 'ios' && !isLive && !isLocked });
  }, [navigation, isLive, isLocked]);

  if (!match) {
    return <MatchNotFound />;
  }
  return (
    <TouchLock isLocked={isLocked} onUnlock={() => setIsLocked(false)}>
      {isLive ? (
        <LiveMatch match={match} onLock={() => setIsLocked(true)} />
      ) : (
        <MatchSummary match={match} />
      )}
    </TouchLock>
  );
}
