/** The version of the data format in storage rows and backup files. */
export const SCHEMA_VERSION = 1;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const TEAMS = ['home', 'away'];
export const VARIANTS = ['outdoor', 'indoor'];
export const CARD_COLOURS = ['green', 'yellow', 'red'];
export const TEMPERATURE_UNITS = ['C', 'F'];
export const SHIRT_COLOURS = [
  'red',
  'maroon',
  'orange',
  'yellow',
  'green',
  'sky',
  'blue',
  'navy',
  'purple',
  'pink',
  'black',
  'white',
];

/** Inclusive ranges of everything that a user can enter. */
export const LIMITS = {
  teamNameLength: { min: 1, max: 30 },
  locationLength: { min: 0, max: 100 },
  notesLength: { min: 0, max: 2000 },
  periodCount: { min: 1, max: 8 },
  periodMinutes: { min: 1, max: 60 },
  breakMinutes: { min: 0, max: 30 },
  temperature: { C: { min: -30, max: 60 }, F: { min: -22, max: 140 } },
  playerNumber: { min: 0, max: 99 },
  cardMinutes: { min: 1, max: 15 },
  shootOutAttempts: { min: 1, max: 10 },
  shootOutSeconds: { min: 3, max: 30 },
};
