import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppBar } from '../../../components/AppBar';
import { EventDialog } from '../../../components/eventDialog/EventDialog';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { useShareSheet } from '../../../components/useShareSheet';
import { useProGate } from '../../../hooks/useProGate';
import { useServices } from '../../../hooks/useServices';
import { getTimeline } from '../../../match/timeline';
import { buildReportHtml } from '../../../report/buildReportHtml';
import { getReportFileName } from '../../../report/getReportFileName';
import { contentColumn, GUTTER } from '../../../theme/metrics';
import { CornerButton } from '../CornerButton';
import { DetailsCard } from './DetailsCard';
import { ResultPanel } from './ResultPanel';
import { ScoreActions } from './ScoreActions';
import { ShootOutCard } from './ShootOutCard';
import { StatisticsTable } from './StatisticsTable';
import { SummaryActions } from './SummaryActions';
import { getTimelineRows, TimelineRow } from './TimelineRow';

function ExportButton({ match }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { isLocked, requirePro } = useProGate();
  const [isSharing, runShare] = useShareSheet();
  const shareReport = () =>
    sharing.sharePdf({ html: buildReportHtml(match), fileName: getReportFileName(match) });

  return (
    <PillButton
      size="large"
      icon="export-variant"
      label={t('summary.exportReport')}
      isLocked={isLocked}
      isLoading={isSharing}
      onPress={() => requirePro(() => runShare(shareReport, t('summary.exportFailed')))}
    />
  );
}

export function MatchSummary({ match }) {
  const { t } = useTranslation();
  const [editedEventId, setEditedEventId] = useState(null);
  const rows = getTimelineRows(getTimeline(match));

  function renderRow({ item, index }) {
    return (
      <View style={styles.column}>
        <TimelineRow
          match={match}
          row={item}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          onEdit={setEditedEventId}
        />
      </View>
    );
  }

  return (
    <Screen
      header={<AppBar title={t('periods.fullTime')} actions={<SummaryActions match={match} />} />}
      footer={
        <>
          <CornerButton match={match} showsIcon />
          <ExportButton match={match} />
        </>
      }
    >
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        ListHeaderComponent={
          <>
            <ResultPanel match={match} />
            <View style={[styles.column, styles.header]}>
              <ScoreActions match={match} />
              <ShootOutCard match={match} />
              <StatisticsTable match={match} />
            </View>
          </>
        }
        ListFooterComponent={
          <View style={styles.column}>
            <DetailsCard match={match} />
          </View>
        }
      />
      {editedEventId && (
        <EventDialog match={match} eventId={editedEventId} onClose={() => setEditedEventId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: GUTTER },
  header: { paddingVertical: GUTTER },
});
