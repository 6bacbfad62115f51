import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppBar, AppBarAction } from '../../components/AppBar';
import { IconDisc } from '../../components/IconDisc';
import { MessageView } from '../../components/MessageView';
import { PillButton } from '../../components/PillButton';
import { PitchIllustration } from '../../components/pitch/PitchIllustration';
import { Screen } from '../../components/Screen';
import { filterMatchesByTeam } from '../../match/search';
import { selectMatchesNewestFirst } from '../../redux/matchesSlice';
import { selectStorageStatus } from '../../redux/storageSlice';
import { contentColumn } from '../../theme/metrics';
import { MatchList } from './MatchList';
import { SearchBar } from './SearchBar';
import { UnreadableNotices } from './UnreadableNotices';

/**
 * Returns the matches, newest first. The list stays mounted under Live match, so while it is not
 * focused this keeps its last value, and a goal neither sorts nor renders the list.
 */
function useListedMatches() {
  const isFocused = useIsFocused();
  const focusedMatches = useSelector((state) =>
    isFocused ? selectMatchesNewestFirst(state) : null,
  );
  const [lastMatches, setLastMatches] = useState(focusedMatches ?? []);
  if (focusedMatches !== null && focusedMatches !== lastMatches) {
    setLastMatches(focusedMatches);
  }
  return focusedMatches ?? lastMatches;
}

function NewMatchButton({ navigation, style }) {
  const { t } = useTranslation();
  return (
    <PillButton
      size="large"
      icon="plus"
      label={t('matches.newMatch')}
      style={style}
      onPress={() => navigation.navigate('MatchForm')}
    />
  );
}

export function MatchesScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const matches = useListedMatches();
  const hasUnreadableMatches = useSelector(
    (state) => selectStorageStatus(state).unreadableMatches.length > 0,
  );
  // Null while the search bar is closed.
  const [query, setQuery] = useState(null);
  const appliedQuery = useDeferredValue(query ?? '');
  const listedMatches = useMemo(
    () => filterMatchesByTeam(matches, appliedQuery),
    [matches, appliedQuery],
  );
  const isEmpty = matches.length === 0 && !hasUnreadableMatches;

  const appBar = (
    <AppBar
      title="Pushback"
      leading={null}
      actions={
        <>
          {matches.length > 0 && (
            <AppBarAction icon="magnify" label={t('matches.search')} onPress={() => setQuery('')} />
          )}
          <AppBarAction
            icon="book-open-variant"
            label={t('rules.title')}
            onPress={() => navigation.navigate('Rules')}
          />
          <AppBarAction
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );

  function renderContent() {
    if (isEmpty) {
      return (
        <MessageView
          picture={<PitchIllustration width={220} height={208} />}
          title={t('matches.emptyTitle')}
          body={t('matches.emptyBody')}
        >
          <NewMatchButton navigation={navigation} />
        </MessageView>
      );
    }
    if (query !== null && listedMatches.length === 0) {
      return (
        <MessageView
          picture={<IconDisc icon="magnify" />}
          title={t('matches.noResultsTitle')}
          body={t('matches.noResultsBody', { query: query.trim() })}
        />
      );
    }
    // A new list per query starts at the top, and renders only one screen of rows at first.
    return <MatchList key={appliedQuery} matches={listedMatches} />;
  }

  return (
    <Screen header={query === null ? appBar : <SearchBar query={query} onChangeQuery={setQuery} />}>
      <UnreadableNotices />
      {renderContent()}
      {!isEmpty && query === null && (
        <View style={[styles.floatingRow, { bottom: insets.bottom + 12 }]}>
          <NewMatchButton
            navigation={navigation}
            style={{ boxShadow: `0 4px 14px -3px ${colors.backdrop}` }}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingRow: {
    ...contentColumn,
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: 18,
    pointerEvents: 'box-none',
  },
});
