import { string } from 'yup';

import { createEventFormSchema } from './eventForm';
import { createFieldSchema } from './fieldSchemas';

const recipientSchema = createFieldSchema(
  { key: 'numberNeeded' },
  (text, { isStaff }) => isStaff || text !== '',
);

/** Returns the schema of a new card, which needs a team, and a player number or `isStaff`. */
export function createCardFormSchema(minuteRange) {
  const eventSchema = createEventFormSchema(minuteRange);
  return eventSchema.shape({
    team: string().required({ key: 'teamNeeded' }),
    playerNumber: eventSchema.fields.playerNumber.concat(recipientSchema),
  });
}
