import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import { AppBar } from '../../components/AppBar';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { useMatch } from '../../hooks/useMatch';
import { hasStarted } from '../../match/details';
import { matchFormSchema, toMatchDetails } from '../../match/matchForm';
import { detailsUpdated } from '../../redux/matchCommands';
import { saveNewMatch } from '../../redux/matchThunks';
import { selectSettings } from '../../redux/settingsSlice';
import { DetailsSection } from './DetailsSection';
import { getInitialValues } from './initialValues';
import { PlayingTimeSection } from './PlayingTimeSection';
import { TeamsSection } from './TeamsSection';

// Keeps the Save button, a field's error and the team suggestions in view above the keyboard.
const KEYBOARD_CLEARANCE = 150;

/** Returns the section of the first invalid field, in the order of the form. */
function getInvalidSection(errors) {
  if (errors.homeName || errors.awayName) {
    return 'teams';
  }
  const { location, temperature, notes, ...lengthErrors } = errors;
  return Object.keys(lengthErrors).length > 0 ? 'playingTime' : 'details';
}

/** Route params: `matchId` to edit a match, `templateMatchId` to repeat one, or none for a new one. */
export function MatchFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contentStyle = useScrollContentStyle({ hasFooter: true });
  const settings = useSelector(selectSettings);
  const editedMatch = useMatch(route.params?.matchId);
  const templateMatch = useMatch(route.params?.templateMatchId);
  const [initialValues] = useState(() =>
    getInitialValues({ editedMatch, templateMatch, settings }),
  );
  const [blockedAction, setBlockedAction] = useState(null);
  const isSaved = useRef(false);
  const scrollView = useRef(null);
  const sectionOffsets = useRef({});

  function saveMatch(values) {
    // A double tap validates twice and arrives here twice.
    if (isSaved.current) {
      return;
    }
    isSaved.current = true;
    const details = toMatchDetails(values);
    if (editedMatch) {
      dispatch(detailsUpdated({ matchId: editedMatch.id, details }));
      navigation.goBack();
      return;
    }
    const matchId = randomUUID();
    dispatch(saveNewMatch({ matchId, details }));
    const [listRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [listRoute, { name: 'Match', params: { matchId } }] });
  }

  const form = useFormik({ initialValues, validationSchema: matchFormSchema, onSubmit: saveMatch });

  async function submitForm() {
    Keyboard.dismiss();
    const errors = await form.validateForm();
    if (Object.keys(errors).length > 0) {
      scrollView.current?.scrollTo({ y: sectionOffsets.current[getInvalidSection(errors)] });
    }
    form.submitForm();
  }

  usePreventRemove(form.dirty, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function recordOffset(sectionName, { nativeEvent }) {
    sectionOffsets.current[sectionName] = nativeEvent.layout.y;
  }

  return (
    <Screen
      header={<AppBar title={t(editedMatch ? 'form.editTitle' : 'matches.newMatch')} />}
      footer={<PillButton size="large" label={t('common.save')} onPress={submitForm} />}
    >
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
      >
        <View onLayout={(event) => recordOffset('teams', event)}>
          <TeamsSection form={form} />
        </View>
        <View onLayout={(event) => recordOffset('playingTime', event)}>
          <PlayingTimeSection
            form={form}
            isStarted={editedMatch !== undefined && hasStarted(editedMatch)}
          />
        </View>
        <View onLayout={(event) => recordOffset('details', event)}>
          <DetailsSection form={form} />
        </View>
      </KeyboardAwareScrollView>
      {blockedAction && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
