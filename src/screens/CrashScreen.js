import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconDisc } from '../components/IconDisc';
import { MessageView } from '../components/MessageView';
import { PillButton } from '../components/PillButton';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { findFollowedMatch } from '../match/followedMatch';
import { selectUnfinishedMatches } from '../redux/matchesSlice';

/** `onRecover` receives the id of the match to reopen, or null for the list. */
export function CrashScreen({ onRecover }) {
  const { t } = useTranslation();
  const match = findFollowedMatch(useSelector(selectUnfinishedMatches));

  return (
    <StandaloneScreen>
      <MessageView
        picture={<IconDisc icon="lifebuoy" />}
        title={t('crash.title')}
        body={t('crash.body')}
      >
        {match && (
          <PillButton
            size="large"
            icon="whistle"
            label={t('crash.reopenMatch')}
            onPress={() => onRecover(match.id)}
          />
        )}
        <PillButton
          size="large"
          mode={match ? 'tonal' : 'filled'}
          label={t('crash.openMatches')}
          onPress={() => onRecover(null)}
        />
      </MessageView>
    </StandaloneScreen>
  );
}
