/**
 * @typedef {object} Signal
 * @property {string} name
 * @property {string} soundFileName The sound as the expo-notifications config plugin bundles it.
 * @property {number} soundAsset The same sound as a Metro asset.
 * @property {number[]} androidVibrationMs Alternating pause and vibration durations.
 * @property {number[]} iosPulseOffsetsMs Start times, because an iOS pulse always lasts about 400 ms.
 */

const PERIOD_END = {
  name: 'periodEnd',
  soundFileName: 'period_end.wav',
  soundAsset: require('../../assets/sounds/period_end.wav'),
  androidVibrationMs: [0, 900, 150, 900, 150, 900],
  iosPulseOffsetsMs: [0, 500, 1000, 1500, 2000, 2500],
};

const CARD_EXPIRY = {
  name: 'cardExpiry',
  soundFileName: 'card_expiry.wav',
  soundAsset: require('../../assets/sounds/card_expiry.wav'),
  androidVibrationMs: [0, 200, 100, 300, 300, 200, 100, 300],
  iosPulseOffsetsMs: [0, 900, 1800],
};

const REMINDER = {
  name: 'reminder',
  soundFileName: 'reminder.wav',
  soundAsset: require('../../assets/sounds/reminder.wav'),
  androidVibrationMs: [0, 250, 150, 400],
  iosPulseOffsetsMs: [0, 900],
};

const TIMER_WARNING = {
  name: 'timerWarning',
  soundFileName: 'timer_warning.wav',
  soundAsset: require('../../assets/sounds/timer_warning.wav'),
  androidVibrationMs: [0, 100, 100, 100, 100, 100],
  iosPulseOffsetsMs: [0],
};

const TIMER_END = {
  name: 'timerEnd',
  soundFileName: 'timer_end.wav',
  soundAsset: require('../../assets/sounds/timer_end.wav'),
  androidVibrationMs: [0, 900],
  iosPulseOffsetsMs: [0, 500],
};

/** @type {Record<import('./interfaces').AlertType, Signal>} */
export const SIGNALS_BY_ALERT_TYPE = {
  period_end: PERIOD_END,
  card_expiry: CARD_EXPIRY,
  pause_reminder: REMINDER,
  one_minute_left: REMINDER,
  break_over: REMINDER,
  corner_warning: TIMER_WARNING,
  corner_end: TIMER_END,
  attempt_end: TIMER_END,
};
