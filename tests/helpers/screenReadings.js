import { screen } from '@testing-library/react-native';

function getText(testId) {
  return screen.getByTestId(testId).children.join('');
}

export function getClockText() {
  return getText('match-clock');
}

/** Returns the score on Live match, such as "1–0". */
export function getLiveScore() {
  return `${getText('home-score')}–${getText('away-score')}`;
}

export function getFinalScore() {
  return getText('final-score');
}

/** Returns the labels that match `pattern`, in the order in which a screen reader meets them. */
export function getLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns the rows of the event log, or of the summary's timeline. */
export function getEventLabels() {
  return getLabels(/ · minute \d+/);
}

export function getActiveCardLabels() {
  return getLabels(/ card · .* left$/);
}

export function getMatchRowLabels() {
  return getLabels(/ \d+–\d+ /);
}

export function getFieldValues(labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

export function getAlarmTypes(alarm) {
  return alarm.playedSignals.map((signal) => signal.alertType);
}
