import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { CardIcon } from '../../components/CardIcon';
import { Numerals } from '../../components/Numerals';
import { ScrollingPanel } from '../../components/ScrollingPanel';
import { useWindowClass } from '../../hooks/useWindowClass';
import { describePlayer } from '../../i18n/eventText';
import { CARD_SHAPES } from '../../theme/cardShapes';
import { RADII } from '../../theme/metrics';
import { lightColors } from '../../theme/palettes';

const PICTURED_CARDS = [
  {
    colour: 'green',
    text: '0:52',
    barWidth: '43%',
    transform: [{ translateY: 8 }, { rotate: '-9deg' }],
  },
  { colour: 'yellow', text: '3:48', barWidth: '76%', transform: [{ scale: 1.08 }] },
  {
    colour: 'red',
    playerNumber: 4,
    barWidth: '100%',
    transform: [{ translateY: 8 }, { rotate: '9deg' }],
  },
];

/** A hand of three running cards. They are light in both themes, like real cards on a dark table. */
function CardFan() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fan}>
      {PICTURED_CARDS.map(({ colour, text, playerNumber, barWidth, transform }) => (
        <View
          key={colour}
          style={[
            styles.card,
            {
              transform,
              zIndex: colour === 'yellow' ? 1 : 0,
              boxShadow: `0 4px 14px -4px ${colors.backdrop}`,
            },
          ]}
        >
          <CardIcon colour={colour} size={30} />
          <Numerals size={28} color={lightColors.text}>
            {text ?? describePlayer(playerNumber)}
          </Numerals>
          <View
            style={[styles.bar, { width: barWidth, backgroundColor: CARD_SHAPES[colour].fill }]}
          />
        </View>
      ))}
    </View>
  );
}

export function PaywallHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  return (
    <ScrollingPanel>
      {!isShort && <CardFan />}
      <Text variant="titleLarge" style={[styles.tagline, { color: colors.onAppBar }]}>
        {t('paywall.tagline')}
      </Text>
    </ScrollingPanel>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', marginTop: 4, marginBottom: 24 },
  card: {
    width: 86,
    height: 92,
    marginHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.field + 2,
    backgroundColor: lightColors.surface,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 5 },
  tagline: { paddingHorizontal: 12, textAlign: 'center', fontSize: 20, lineHeight: 25 },
});
