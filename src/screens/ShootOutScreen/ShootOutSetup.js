import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { PillButton } from '../../components/PillButton';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { SecondaryText } from '../../components/SecondaryText';
import { Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { TeamButton } from '../../components/TeamButton';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { LIMITS, TEAMS } from '../../match/constants';
import { VARIANT_RULES } from '../../match/variants';
import { shootOutStarted } from '../../redux/matchCommands';

export function ShootOutSetup({ match, onStarted }) {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle({ hasFooter: true });
  const dispatchCommand = useMatchCommand(match.id);
  const { shootOutAttempts, shootOutSeconds } = VARIANT_RULES[match.variant];
  const [firstTeam, setFirstTeam] = useState(match.shootOut?.firstTeam ?? 'home');
  const [attemptsPerTeam, setAttemptsPerTeam] = useState(
    match.shootOut?.attemptsPerTeam ?? shootOutAttempts,
  );
  const [attemptSeconds, setAttemptSeconds] = useState(
    match.shootOut?.attemptSeconds ?? shootOutSeconds,
  );

  function startShootOut() {
    dispatchCommand(shootOutStarted, { firstTeam, attemptsPerTeam, attemptSeconds });
    onStarted();
  }

  return (
    <Screen
      header={<AppBar title={t('shootOut.title')} />}
      footer={
        <PillButton
          size="large"
          icon="bullseye-arrow"
          label={t('shootOut.offer')}
          onPress={startShootOut}
        />
      }
    >
      <ScrollView contentContainerStyle={contentStyle}>
        <Section title={t('shootOut.whoStarts')} isPadded>
          <View role="radiogroup" style={styles.teams}>
            {TEAMS.map((team) => (
              <TeamButton
                key={team}
                match={match}
                team={team}
                isSelected={team === firstTeam}
                onPress={() => setFirstTeam(team)}
              />
            ))}
          </View>
        </Section>
        <Section title={t('shootOut.format')} isPadded>
          <Stepper
            label={t('shootOut.attemptsPerTeam')}
            value={attemptsPerTeam}
            text={String(attemptsPerTeam)}
            range={LIMITS.shootOutAttempts}
            onChange={setAttemptsPerTeam}
          />
          <Stepper
            label={t('shootOut.secondsPerAttempt')}
            value={attemptSeconds}
            text={t('units.seconds', { seconds: attemptSeconds })}
            range={LIMITS.shootOutSeconds}
            onChange={setAttemptSeconds}
          />
          <SecondaryText>{t('shootOut.explanation')}</SecondaryText>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', gap: 10 },
});
