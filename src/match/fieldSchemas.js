import { string } from 'yup';

import { isInRange } from './numbers';
import { cleanText, countCodePoints, parseDecimal } from './textInput';

// Form values are the text as typed. An error message is `{ key, min, max }`: the name of a
// translation under `errors`, and the limits that it states.

/** Returns a schema that accepts the text for which `isValid(text, formValues)` holds. */
export function createFieldSchema(message, isValid) {
  // Formik passes an empty field as undefined.
  return string().test(message.key, message, (text = '', { parent }) => isValid(text, parent));
}

export function createTextSchema(key, lengthRange) {
  return createFieldSchema({ key, ...lengthRange }, (text) =>
    isInRange(countCodePoints(cleanText(text)), lengthRange),
  );
}

/** Returns a schema for a multiple of `step` within `range`. */
export function createNumberSchema(key, range, { step = 1, isOptional = false } = {}) {
  return createFieldSchema({ key, ...range }, (text) => {
    if (isOptional && text.trim() === '') {
      return true;
    }
    const value = parseDecimal(text);
    return isInRange(value, range) && Number.isInteger(value / step);
  });
}
