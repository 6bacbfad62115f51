import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { FieldError } from '../../components/FieldFrame';
import { Section } from '../../components/Section';
import { ShirtIcon } from '../../components/ShirtIcon';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';
import { TOUCH_TARGET } from '../../theme/metrics';
import { ShirtDialog } from './ShirtDialog';
import { TeamSuggestions } from './TeamSuggestions';

function TeamField({ form, team, ...inputProps }) {
  const { t } = useTranslation();
  const getErrorText = useFormErrors(form);
  const [isChoosingShirt, setIsChoosingShirt] = useState(false);
  const colour = form.values[`${team}Colour`];
  const shirtLabel = t(`form.${team}Shirt`);

  return (
    <>
      <TextField
        form={form}
        name={`${team}Name`}
        label={t(`form.${team}Team`)}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          <TouchableRipple
            role="button"
            aria-label={`${shirtLabel}: ${t(`shirts.${colour}`)}`}
            borderless
            style={styles.shirtButton}
            onPress={() => setIsChoosingShirt(true)}
          >
            <ShirtIcon colour={colour} size={28} />
          </TouchableRipple>
        }
        {...inputProps}
      />
      <FieldError text={getErrorText(`${team}Name`)} />
      {isChoosingShirt && (
        <ShirtDialog
          title={shirtLabel}
          selectedColour={colour}
          onSelect={(newColour) => form.setFieldValue(`${team}Colour`, newColour)}
          onClose={() => setIsChoosingShirt(false)}
        />
      )}
    </>
  );
}

export function TeamsSection({ form }) {
  const { t } = useTranslation();
  const awayInput = useRef(null);
  // The team that a suggestion fills. It starts at home, so two taps can name both teams.
  const [activeTeam, setActiveTeam] = useState(form.values.homeName === '' ? 'home' : null);

  function applySuggestion({ name, colour }) {
    form.setValues({
      ...form.values,
      [`${activeTeam}Name`]: name,
      [`${activeTeam}Colour`]: colour,
    });
    setActiveTeam(activeTeam === 'home' && form.values.awayName === '' ? 'away' : null);
  }

  return (
    <Section title={t('form.teams')} isPadded>
      <TeamField
        form={form}
        team="home"
        enterKeyHint="next"
        submitBehavior="submit"
        onFocus={() => setActiveTeam('home')}
        onSubmitEditing={() => awayInput.current.focus()}
      />
      {activeTeam === 'home' && (
        <TeamSuggestions values={form.values} team="home" onSelect={applySuggestion} />
      )}
      <TeamField
        ref={awayInput}
        form={form}
        team="away"
        enterKeyHint="done"
        onFocus={() => setActiveTeam('away')}
      />
      {activeTeam === 'away' && (
        <TeamSuggestions values={form.values} team="away" onSelect={applySuggestion} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  shirtButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
