import { object } from 'yup';

import { LIMITS } from './constants';
import { createNumberSchema } from './fieldSchemas';
import { parseDecimal, parseOptional } from './textInput';

/** Returns the schema of an event's form. A blank player number means unknown, or team staff. */
export function createEventFormSchema(minuteRange) {
  return object({
    matchMinute: createNumberSchema('matchMinute', minuteRange),
    playerNumber: createNumberSchema('playerNumber', LIMITS.playerNumber, { isOptional: true }),
  });
}

/** Converts form values that passed the schema into the fields of an event or card command. */
export function toEventFields({ matchMinute, playerNumber, durationSeconds }) {
  return {
    matchMinute: parseDecimal(matchMinute),
    playerNumber: parseOptional(playerNumber, parseDecimal),
    durationSeconds,
  };
}
