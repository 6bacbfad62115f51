import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { EventDialog } from '../../components/eventDialog/EventDialog';
import { IconDisc } from '../../components/IconDisc';
import { MatchNotFound } from '../../components/MatchNotFound';
import { MessageView } from '../../components/MessageView';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { SectionRow, SectionTitle } from '../../components/Section';
import { useMatch } from '../../hooks/useMatch';
import { getPeriodText } from '../../i18n/periodText';
import { getLogEntries } from '../../match/events';
import { getCancelledEventIds } from '../../match/score';
import { LogRow } from './LogRow';
import { ScoreLine } from './ScoreLine';

function LogList({ match, onEdit }) {
  const contentStyle = useScrollContentStyle();
  const entries = getLogEntries(match);
  const cancelledEventIds = getCancelledEventIds(match);

  function renderEntry({ item: entry, index }) {
    const { id, period } = entry.event;
    const isFirst = period !== entries[index - 1]?.event.period;
    return (
      <>
        {isFirst && <SectionTitle>{getPeriodText(match, period, 'name')}</SectionTitle>}
        <SectionRow isFirst={isFirst} isLast={period !== entries[index + 1]?.event.period}>
          <LogRow
            match={match}
            entry={entry}
            isCancelled={cancelledEventIds.has(id)}
            onPress={() => onEdit(id)}
          />
        </SectionRow>
      </>
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ event }) => event.id}
      renderItem={renderEntry}
      initialNumToRender={14}
      contentContainerStyle={contentStyle}
    />
  );
}

export function EventLogScreen({ route }) {
  const { t } = useTranslation();
  const match = useMatch(route.params.matchId);
  const [editedEventId, setEditedEventId] = useState(null);

  if (!match) {
    return <MatchNotFound />;
  }
  return (
    <Screen header={<AppBar title={t('events.title')} actions={<ScoreLine match={match} />} />}>
      {match.events.length === 0 ? (
        <MessageView
          picture={<IconDisc icon="format-list-bulleted" />}
          title={t('events.emptyTitle')}
          body={t('events.emptyBody')}
        />
      ) : (
        <LogList match={match} onEdit={setEditedEventId} />
      )}
      {editedEventId && (
        <EventDialog match={match} eventId={editedEventId} onClose={() => setEditedEventId(null)} />
      )}
    </Screen>
  );
}
