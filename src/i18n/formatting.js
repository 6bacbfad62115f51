import { getLocales } from 'expo-localization';
import { DateTime } from 'luxon';

import { SECOND_MS } from '../match/constants';
import { i18n } from './i18n';

const numberFormatsByLocale = new Map();

/** Formats `value` with the locale's decimal separator, in a form that `parseDecimal` reads back. */
export function formatNumber(value) {
  const locale = i18n.language;
  // Constructing an Intl.NumberFormat is slow in Hermes.
  if (!numberFormatsByLocale.has(locale)) {
    const options = { useGrouping: false, maximumFractionDigits: 10 };
    numberFormatsByLocale.set(locale, new Intl.NumberFormat(locale, options));
  }
  return numberFormatsByLocale.get(locale).format(value);
}

/** Formats a duration as m:ss, rounded up so that 0:00 appears only when time is up. */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats a duration as mm:ss, rounded up. */
export function formatClock(durationMs) {
  return formatCountdown(durationMs).padStart(5, '0');
}

/** Formats time that counts up as m:ss, rounded down. */
export function formatStopwatch(durationMs) {
  return formatCountdown(durationMs - (durationMs % SECOND_MS));
}

/** Formats a clock adjustment, such as +0:40 or −1:00. */
export function formatAdjustment(adjustmentMs) {
  return `${adjustmentMs < 0 ? '−' : '+'}${formatCountdown(Math.abs(adjustmentMs))}`;
}

export function formatMinutes(durationSeconds) {
  return i18n.t('units.minutes', { minutes: formatNumber(durationSeconds / 60) });
}

export function formatMatchMinute(matchMinute) {
  return `${matchMinute}′`;
}

export function formatScore({ home, away }) {
  return `${home}–${away}`;
}

export function formatTemperature({ temperature, tempUnit }) {
  return `${formatNumber(temperature).replace('-', '−')}\u00a0°${tempUnit}`;
}

export function getDefaultTemperatureUnit() {
  return getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C';
}

function formatDateTime(epochMs, options) {
  return DateTime.fromMillis(epochMs, { locale: i18n.language }).toLocaleString(options);
}

export function formatDate(epochMs) {
  return formatDateTime(epochMs, DateTime.DATE_MED_WITH_WEEKDAY);
}

export function formatTime(epochMs) {
  return formatDateTime(epochMs, DateTime.TIME_SIMPLE);
}

export function formatDayAndTime(epochMs) {
  return `${formatDateTime(epochMs, { day: 'numeric', month: 'short' })}, ${formatTime(epochMs)}`;
}

export function formatMonth(epochMs) {
  const text = formatDateTime(epochMs, { month: 'long', year: 'numeric' });
  return text[0].toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}
