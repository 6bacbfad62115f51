import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useMatchCommand } from '../../hooks/useMatchCommand';
import { describeEntry } from '../../i18n/eventText';
import { findCardOfEvent } from '../../match/cards';
import { findEvent } from '../../match/events';
import { getCancelledEventIds } from '../../match/score';
import { eventDeleted } from '../../redux/matchCommands';
import { selectIsSubscriber } from '../../redux/sessionSlice';
import { DialogFrame } from '../AppDialog';
import { ConfirmDialog } from '../ConfirmDialog';
import { EventForm } from './EventForm';

function ReadOnlyCardDialog({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      title={t('cards.readOnlyTitle')}
      body={t('cards.readOnlyBody')}
      confirmLabel={t('settings.subscribe')}
      cancelLabel={t('common.close')}
      onConfirm={() => navigation.navigate('Paywall')}
      onClose={onClose}
    />
  );
}

function DeleteEventDialog({ match, entry, onClose }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const eventId = entry.event.id;
  const warning = getCancelledEventIds(match).has(eventId) ? t('events.deleteCancelledBody') : '';
  return (
    <ConfirmDialog
      title={t('events.deleteTitle')}
      body={`${describeEntry(match, entry)}\n${warning}`.trim()}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => dispatchCommand(eventDeleted, { eventId })}
      onClose={onClose}
    />
  );
}

/** Edits or deletes the event `eventId`. A card is read-only without a subscription. */
export function EventDialog({ match, eventId, onClose }) {
  const isSubscriber = useSelector(selectIsSubscriber);
  const [isDeleting, setIsDeleting] = useState(false);
  const entry = { event: findEvent(match, eventId), card: findCardOfEvent(match, eventId) };

  if (!entry.event) {
    return null;
  }
  if (entry.card && !isSubscriber) {
    return <ReadOnlyCardDialog onClose={onClose} />;
  }
  if (isDeleting) {
    return <DeleteEventDialog match={match} entry={entry} onClose={onClose} />;
  }
  return (
    <DialogFrame onDismiss={onClose}>
      <EventForm
        match={match}
        entry={entry}
        onDelete={() => setIsDeleting(true)}
        onClose={onClose}
      />
    </DialogFrame>
  );
}
