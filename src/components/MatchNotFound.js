import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppBar } from './AppBar';
import { IconDisc } from './IconDisc';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

/** Shown when an old notification opens a match that has since been deleted. */
export function MatchNotFound() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  // A match that the user has just deleted is missing while its screen slides away.
  if (!isFocused) {
    return <Screen header={<AppBar title="Pushback" />} />;
  }
  return (
    <Screen header={<AppBar title="Pushback" />}>
      <MessageView
        picture={<IconDisc icon="text-box-search-outline" />}
        title={t('match.missingTitle')}
        body={t('match.missingBody')}
      />
    </Screen>
  );
}
