import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';

import { playTapHaptic } from '../../components/haptics';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useProGate } from '../../hooks/useProGate';
import { getDefaultCardSeconds } from '../../match/cards';
import { createCardFormSchema } from '../../match/cardForm';
import { toEventFields } from '../../match/eventForm';
import { getMatchMinute } from '../../match/matchMinute';
import { cardAdded } from '../../redux/matchCommands';

/** Returns the Formik form of a new card. Its minute is captured when the form opens. */
export function useCardForm(match) {
  const navigation = useNavigation();
  const dispatchCommand = useMatchCommand(match.id);
  const { requirePro } = useProGate();
  const isSaved = useRef(false);
  const [initialValues] = useState(() => ({
    // No team is preselected, because a card saved against the wrong one is easy to miss.
    team: null,
    colour: 'green',
    playerNumber: '',
    isStaff: false,
    durationSeconds: getDefaultCardSeconds(match, 'green'),
    matchMinute: String(getMatchMinute(match, Date.now())),
  }));

  function saveCard({ team, colour, ...values }) {
    // A double tap validates twice and arrives here twice.
    if (isSaved.current) {
      return;
    }
    isSaved.current = true;
    dispatchCommand(cardAdded, { cardId: randomUUID(), team, colour, ...toEventFields(values) });
    playTapHaptic();
    navigation.goBack();
  }

  return useFormik({
    initialValues,
    validationSchema: () =>
      createCardFormSchema({ min: 0, max: getMatchMinute(match, Date.now()) }),
    onSubmit: (values) => requirePro(() => saveCard(values)),
  });
}
