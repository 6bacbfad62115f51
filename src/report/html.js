const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every interpolated value, except the result of another `html`
 * template. An array is concatenated, and null, undefined and false give no output.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
