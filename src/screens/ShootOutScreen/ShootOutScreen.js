import { useState } from 'react';

import { MatchNotFound } from '../../components/MatchNotFound';
import { useMatch } from '../../hooks/useMatch';
import { ShootOutPlay } from './ShootOutPlay';
import { ShootOutSetup } from './ShootOutSetup';

export function ShootOutScreen({ route }) {
  const match = useMatch(route.params.matchId);
  const [isChangingFormat, setIsChangingFormat] = useState(false);

  if (!match) {
    return <MatchNotFound />;
  }
  if (match.shootOut === null || isChangingFormat) {
    return <ShootOutSetup match={match} onStarted={() => setIsChangingFormat(false)} />;
  }
  return <ShootOutPlay match={match} onChangeFormat={() => setIsChangingFormat(true)} />;
}
