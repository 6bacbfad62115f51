import { object, string } from 'yup';

import { createEventFormSchema } from './eventForm';
import { createFieldSchema } from './fieldSchemas';

/** Returns the schema of a new card, which needs a team, and a player number or `isStaff`. */
export function createCardFormSchema(minuteRange) {
  return createEventFormSchema(minuteRange).concat(
    object({
      team: string().required({ key: 'teamNeeded' }),
      playerNumber: createFieldSchema(
        { key: 'numberNeeded' },
        (text, { isStaff }) => isStaff || text !== '',
      ),
    }),
  );
}
