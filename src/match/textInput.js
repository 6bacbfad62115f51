// An optional sign, then digits with a point or a comma as the decimal separator.
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MINUS_SIGNS = /[−–—]/;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Parses a number as people type it (`17,5`, `−5`, `07`). Anything else gives NaN. */
export function parseDecimal(text) {
  const normalizedText = text.normalize('NFKC').trim().replace(MINUS_SIGNS, '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return NaN;
  }
  // Adding 0 turns −0 into 0.
  return Number(normalizedText.replace(',', '.')) + 0;
}

/** Parses a temperature that may end in a degree sign and in the letter of `unit`. */
export function parseTemperature(text, unit) {
  return parseDecimal(text.trim().replace(new RegExp(`[°º˚]?\\s?${unit}?$`, 'i'), ''));
}

/** Returns null for blank `text`, and otherwise `parseText(text)`. */
export function parseOptional(text, parseText) {
  return text.trim() === '' ? null : parseText(text);
}

export function cleanText(text) {
  return text.normalize('NFC').trim();
}

export function countCodePoints(text) {
  // Spreading the text would allocate a string per character of every stored note at launch.
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Returns a key that is equal for names that differ only in case or spacing. */
export function getNameKey(name) {
  return cleanText(name).replace(/\s+/g, ' ').toLowerCase();
}
