import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { CardIcon } from '../../../components/CardIcon';
import { Numerals } from '../../../components/Numerals';
import { SecondaryText } from '../../../components/SecondaryText';
import { ShirtIcon } from '../../../components/ShirtIcon';
import { useNow } from '../../../hooks/useNow';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { describeCardHolder, describeCardRecipient } from '../../../i18n/eventText';
import { formatCountdown, joinParts } from '../../../i18n/formatting';
import { getCardRemainingMs } from '../../../match/cards';
import { getTotalPlayedMs, isRunning } from '../../../match/clock';
import { SECOND_MS } from '../../../match/constants';
import { getShirtColour, getTeamName } from '../../../match/teams';
import { CARD_SHAPES } from '../../../theme/cardShapes';
import { RADII, TOUCH_TARGET } from '../../../theme/metrics';

/** Returns the instant on which the card's seconds turn: its start, on the running clock. */
function getTickAnchorMs(match, card) {
  if (!isRunning(match)) {
    return null;
  }
  return match.runningSince + card.startPlayedMs - getTotalPlayedMs(match, match.runningSince);
}

export function CardTimer({ match, card, style, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowClass();
  const remainingMs = getCardRemainingMs(match, card, useNow(getTickAnchorMs(match, card)));
  const countdown = formatCountdown(remainingMs);
  const remainingShare = remainingMs / (card.durationSeconds * SECOND_MS);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  return (
    <TouchableRipple
      role="button"
      aria-label={joinParts([
        t(`cards.names.${card.colour}`),
        describeCardHolder(match, card),
        t('live.timeLeft', { clock: countdown }),
      ])}
      borderless
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      onPress={onPress}
    >
      <View style={styles.content}>
        <CardIcon colour={card.colour} />
        <View style={styles.holder}>
          <Text variant="labelMedium" {...textProps}>
            {describeCardRecipient(card)}
          </Text>
          {isNarrow ? (
            <ShirtIcon colour={getShirtColour(match, card.team)} size={15} />
          ) : (
            <SecondaryText style={styles.teamName} {...textProps}>
              {getTeamName(match, card.team)}
            </SecondaryText>
          )}
        </View>
        <Numerals size={isNarrow ? 24 : 28}>{countdown}</Numerals>
        <View
          style={[
            styles.progress,
            { width: `${remainingShare * 100}%`, backgroundColor: CARD_SHAPES[card.colour].fill },
          ]}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.field, overflow: 'hidden' },
  content: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 9,
    paddingBottom: 3,
  },
  holder: { flex: 1 },
  teamName: { fontSize: 12, lineHeight: 14 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
