export function clampToRange(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}
