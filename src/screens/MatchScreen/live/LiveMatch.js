import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppBar } from '../../../components/AppBar';
import { ClockButton } from '../../../components/ClockButton';
import { getClockColors } from '../../../components/clockColors';
import { Screen } from '../../../components/Screen';
import { WakeLock } from '../../../components/WakeLock';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { joinParts } from '../../../i18n/formatting';
import { describeFormat } from '../../../i18n/periodText';
import { getDisplayedTeams } from '../../../match/teams';
import { contentColumn, GUTTER } from '../../../theme/metrics';
import { ActionRow } from './ActionRow';
import { CardStrip } from './CardStrip';
import { ClockReadout } from './ClockReadout';
import { LiveActions } from './LiveActions';
import { LiveNotice } from './LiveNotice';
import { TeamPanel } from './TeamPanel';

export function LiveMatch({ match, onLock }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, isShort } = useWindowClass();
  const { statusBarStyle, ...panelColors } = getClockColors(match.state, colors);

  const clockPanel = (
    <AppBar
      title={joinParts([
        !isNarrow && t(`variants.${match.variant}`),
        describeFormat(match).replaceAll(' ', '\u00a0'),
      ])}
      titleVariant="labelLarge"
      actions={<LiveActions match={match} onLock={onLock} />}
      {...panelColors}
    >
      <ClockReadout match={match} color={panelColors.contentColor} />
    </AppBar>
  );

  return (
    <Screen
      header={clockPanel}
      statusBarStyle={statusBarStyle}
      footer={
        <>
          <ActionRow match={match} />
          <ClockButton match={match} size={isShort ? 'large' : 'hero'} namesPeriod />
        </>
      }
    >
      <WakeLock />
      <View style={styles.content}>
        <LiveNotice match={match} />
        <View style={styles.teams}>
          {getDisplayedTeams(match).map((team) => (
            <TeamPanel key={team} match={match} team={team} />
          ))}
        </View>
        <CardStrip match={match} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1, gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
  teams: { flex: 1, flexDirection: 'row', gap: 10 },
});
