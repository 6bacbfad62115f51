import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { DeleteMatchDialog } from '../../components/DeleteMatchDialog';
import { useScrollContentStyle } from '../../components/Screen';
import { SectionRow, SectionTitle } from '../../components/Section';
import { formatMonth } from '../../i18n/formatting';
import { getMatchDateMs } from '../../match/details';
import { getListItems } from './listItems';
import { MatchRow } from './MatchRow';
import { SwipeToDelete } from './SwipeToDelete';

const ListItem = memo(function ListItem({ match, isToday, isFirst, isLast, onDelete }) {
  const { t } = useTranslation();
  const deleteMatch = () => onDelete(match);
  return (
    <>
      {isFirst && (
        <SectionTitle>
          {isToday ? t('matches.today') : formatMonth(getMatchDateMs(match))}
        </SectionTitle>
      )}
      <SectionRow isFirst={isFirst} isLast={isLast}>
        <SwipeToDelete testID={`swipe-${match.id}`} onDelete={deleteMatch}>
          <MatchRow match={match} onDelete={deleteMatch} />
        </SwipeToDelete>
      </SectionRow>
    </>
  );
});

function getItemKey({ match }) {
  return match.id;
}

function FloatingButtonClearance() {
  return <View style={styles.clearance} />;
}

export const MatchList = memo(function MatchList({ matches }) {
  const contentStyle = useScrollContentStyle();
  const [matchToDelete, setMatchToDelete] = useState(null);
  // Read on each store update, so "Today" moves on when the app is reopened on another day.
  const todayStartMs = useSelector(() => new Date().setHours(0, 0, 0, 0));
  const items = useMemo(() => getListItems(matches, todayStartMs), [matches, todayStartMs]);
  const renderItem = useCallback(
    ({ item }) => <ListItem {...item} onDelete={setMatchToDelete} />,
    [],
  );

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListFooterComponent={FloatingButtonClearance}
      />
      {matchToDelete && (
        <DeleteMatchDialog match={matchToDelete} onClose={() => setMatchToDelete(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  clearance: { height: 72 },
});
