import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text, useTheme } from 'react-native-paper';

import { AppBar, CloseAction } from '../../components/AppBar';
import { CardIcon } from '../../components/CardIcon';
import { getClockColors } from '../../components/clockColors';
import { FieldError, FieldFrame } from '../../components/FieldFrame';
import { MatchNotFound } from '../../components/MatchNotFound';
import { OptionTile } from '../../components/OptionTile';
import { PillButton } from '../../components/PillButton';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { getTeamOptions, SegmentedControl } from '../../components/SegmentedControl';
import { CardDurationStepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useMatch } from '../../hooks/useMatch';
import { getDefaultCardSeconds } from '../../match/cards';
import { CARD_COLOURS } from '../../match/constants';
import { isFinished } from '../../match/details';
import { getDisplayedTeams } from '../../match/teams';
import { Keypad } from './Keypad';
import { MiniClock } from './MiniClock';
import { PlayerLine } from './PlayerLine';
import { useCardForm } from './useCardForm';

function ColourTiles({ match, form, isDense }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.row}>
      {CARD_COLOURS.map((colour) => (
        <OptionTile
          key={colour}
          label={t(`cards.colours.${colour}`)}
          picture={<CardIcon colour={colour} size={isDense ? 20 : 34} />}
          isSelected={colour === form.values.colour}
          isDense={isDense}
          onPress={() =>
            form.setValues({
              ...form.values,
              colour,
              durationSeconds: getDefaultCardSeconds(match, colour),
            })
          }
        />
      ))}
    </View>
  );
}

function TimeFields({ form }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {form.values.durationSeconds === null ? (
        <FieldFrame label={t('cards.duration')} isReadOnly style={styles.duration}>
          <Text variant="bodyLarge" style={styles.permanent}>
            {t('cards.restOfMatch')}
          </Text>
        </FieldFrame>
      ) : (
        <CardDurationStepper form={form} style={styles.duration} />
      )}
      <TextField
        form={form}
        name="matchMinute"
        label={t('events.minuteField')}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.minute}
      />
    </View>
  );
}

function AddCardForm({ match }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort, isTablet } = useWindowClass();
  const contentStyle = useScrollContentStyle({ hasFooter: true });
  const form = useCardForm(match);
  const getErrorText = useFormErrors(form);
  const { statusBarStyle, ...panelColors } = getClockColors(match.state, colors);
  const miniClock = !isFinished(match) && (
    <MiniClock match={match} color={panelColors.contentColor} isDense={isShort} />
  );

  // On a short phone the clock takes the title's place, which keeps the keypad in view.
  const header =
    isShort && miniClock ? (
      <AppBar leading={<CloseAction />} title={miniClock} {...panelColors} />
    ) : (
      <AppBar leading={<CloseAction />} title={t('cards.add')} {...panelColors}>
        {miniClock}
      </AppBar>
    );

  return (
    <Screen
      header={header}
      statusBarStyle={statusBarStyle}
      footer={<PillButton size="large" label={t('cards.save')} onPress={form.submitForm} />}
    >
      <KeyboardAwareScrollView
        bottomOffset={110}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <Section isPadded fillsHeight={!isTablet} style={isShort && styles.denseSection}>
          <SegmentedControl
            options={getTeamOptions(match, getDisplayedTeams(match))}
            selectedValue={form.values.team}
            hasError={getErrorText('team') !== undefined}
            onSelect={(team) => form.setFieldValue('team', team)}
          />
          <FieldError text={getErrorText('team')} />
          <ColourTiles match={match} form={form} isDense={isShort} />
          <PlayerLine match={match} form={form} />
          <Keypad form={form} />
          <TimeFields form={form} />
          <FieldError text={getErrorText('matchMinute')} />
        </Section>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

export function AddCardScreen({ route }) {
  const match = useMatch(route.params.matchId);
  return match ? <AddCardForm match={match} /> : <MatchNotFound />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  denseSection: { padding: 10, gap: 6 },
  duration: { flex: 2.2 },
  minute: { flex: 1 },
  permanent: { flex: 1, paddingHorizontal: 13 },
});
