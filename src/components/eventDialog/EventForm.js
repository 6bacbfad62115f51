import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useFormErrors } from '../../hooks/useFormErrors';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { getEntryTitle } from '../../i18n/eventText';
import { getEditableMinuteRange } from '../../match/eventEditing';
import { createEventFormSchema, toEventFields } from '../../match/eventForm';
import { eventEdited } from '../../redux/matchCommands';
import { CancelButton, DialogBody } from '../AppDialog';
import { FieldError } from '../FieldFrame';
import { PillButton } from '../PillButton';
import { RoundButton } from '../RoundButton';
import { SecondaryText } from '../SecondaryText';
import { CardDurationStepper } from '../Stepper';
import { TeamLabel } from '../TeamLabel';
import { TextField } from '../TextField';

/** The body of the dialog that edits an event. */
export function EventForm({ match, entry, onDelete, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatchCommand = useMatchCommand(match.id);
  const { event, card } = entry;

  const form = useFormik({
    initialValues: {
      matchMinute: String(event.matchMinute),
      playerNumber: String((card ?? event).playerNumber ?? ''),
      durationSeconds: card?.durationSeconds ?? null,
    },
    validationSchema: () => createEventFormSchema(getEditableMinuteRange(match, event, Date.now())),
    onSubmit(values) {
      dispatchCommand(eventEdited, { eventId: event.id, ...toEventFields(values) });
      onClose();
    },
  });
  const getErrorText = useFormErrors(form);
  const fieldProps = {
    form,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    surfaceColor: colors.raisedSurface,
    style: styles.field,
  };

  return (
    <DialogBody
      title={getEntryTitle(match, entry)}
      titleAction={
        <RoundButton
          icon="delete-outline"
          label={t('common.delete')}
          color={colors.error}
          onPress={onDelete}
        />
      }
      actions={
        <>
          <CancelButton onPress={onClose} />
          <PillButton label={t('common.save')} onPress={form.submitForm} />
        </>
      }
    >
      {event.team && <TeamLabel match={match} team={event.team} />}
      <View style={styles.row}>
        <TextField name="matchMinute" label={t('events.minuteField')} {...fieldProps} />
        {(card || event.delta === 1) && (
          <TextField name="playerNumber" label={t('events.playerNumberField')} {...fieldProps} />
        )}
      </View>
      <FieldError text={getErrorText('matchMinute')} />
      <FieldError text={getErrorText('playerNumber')} />
      {form.values.durationSeconds !== null && (
        <CardDurationStepper form={form} surfaceColor={colors.raisedSurface} />
      )}
      {card && <SecondaryText>{t('events.staffHint')}</SecondaryText>}
    </DialogBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
});
