import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { describeResult } from '../../i18n/matchText';
import { TEAMS } from '../../match/constants';
import { getScore } from '../../match/score';
import { getTeamName } from '../../match/teams';

/** Tells a screen reader of each change of the score, whether it came from the phone or the watch. */
export function useGoalAnnouncements(match) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const previousScore = useRef(null);

  useEffect(() => {
    if (!match) {
      return;
    }
    const score = getScore(match);
    const previous = previousScore.current ?? score;
    previousScore.current = score;
    const team = TEAMS.find((side) => score[side] !== previous[side]);
    if (!team) {
      return;
    }
    const result = describeResult(match);
    const isGoal = score[team] > previous[team];
    screenReader.announce(
      isGoal ? t('live.goalAnnouncement', { team: getTeamName(match, team), result }) : result,
    );
  }, [match, screenReader, t]);
}
