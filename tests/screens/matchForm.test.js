import { screen } from '@testing-library/react-native';

import { buildTestMatch, launchIntoLiveMatch, launchIntoMatch } from '../helpers/appScenarios';
import { advanceTime, launchApp } from '../helpers/launchApp';
import { getClockText, getFieldValues, getMatchRowLabels } from '../helpers/screenReadings';
import {
  chooseMenuItem,
  chooseOption,
  doubleTap,
  fillTeamNames,
  getControl,
  press,
  queryControl,
  typeText,
} from '../helpers/userActions';

const LENGTH_LABELS = ['Periods', 'Minutes', 'Break', 'Half-time'];

async function openNewMatchForm(launchOptions) {
  const services = await launchApp(launchOptions);
  await press('New match');
  return services;
}

/** Opens the details of a custom match in °C, so that every field is valid and editable. */
async function openEditableForm(details) {
  await launchIntoMatch({ playedMinutes: 0, details: { presetId: null, ...details } });
  await chooseMenuItem('Match details');
}

async function openFinishedMatchForm(details) {
  await launchIntoMatch({ details });
  await press('Match details');
}

function getErrorTexts() {
  return screen.queryAllByRole('alert').map((alert) => alert.children.join(''));
}

describe('validation', () => {
  test.each([
    ['Home team', '   ', 'Enter a team name of 1–30 characters.'],
    ['Away team', 'x'.repeat(31), 'Enter a team name of 1–30 characters.'],
    ['Away team', ' riverside ', 'The two teams need different names.'],
    ['Periods', '9', 'Periods: enter a whole number, 1–8.'],
    ['Periods', '2.5', 'Periods: enter a whole number, 1–8.'],
    ['Minutes', '60.5', 'Period length: enter 1–60 minutes, whole or half.'],
    ['Minutes', '17.3', 'Period length: enter 1–60 minutes, whole or half.'],
    ['Break', '', 'Break: enter 0–30 minutes, whole or half.'],
    ['Half-time', '31', 'Half-time: enter 0–30 minutes, whole or half.'],
    ['Temperature', '61', 'Enter a temperature from -30 to 60 °C.'],
    ['Temperature', '1e1', 'Enter a temperature from -30 to 60 °C.'],
  ])('refuses %s "%s" with its limit', async (label, text, expectedError) => {
    await openEditableForm();

    await typeText(label, text);
    await press('Save');

    expect(getErrorTexts()).toEqual([expectedError]);
  });

  test.each([
    ['Location', 101, 'Keep the location to 100 characters.'],
    ['Notes', 2001, 'Keep the notes to 2,000 characters.'],
  ])('refuses %s of %i characters', async (label, length, expectedError) => {
    await openEditableForm();

    await typeText(label, 'x'.repeat(length));
    await press('Save');

    expect(getErrorTexts()).toEqual([expectedError]);
  });

  test('states the temperature limits in °F when that is the unit', async () => {
    await openEditableForm({ tempUnit: 'F' });

    await typeText('Temperature', '140.1');
    await press('Save');

    expect(getErrorTexts()).toEqual(['Enter a temperature from -22 to 140 °F.']);
  });

  test('asks for both names when an empty form is saved', async () => {
    await openNewMatchForm();

    await press('Save');

    expect(getErrorTexts()).toEqual([
      'Enter a team name of 1–30 characters.',
      'Enter a team name of 1–30 characters.',
    ]);
  });

  test('clears a message once its field is corrected', async () => {
    await openNewMatchForm();
    await press('Save');

    await fillTeamNames();

    expect(getErrorTexts()).toEqual([]);
  });

  test('accepts a period length of 17,5', async () => {
    await openEditableForm();

    await typeText('Minutes', '17,5');
    await press('Save');

    expect(getClockText()).toBe('17:30');
  });
});

describe('presets', () => {
  test('fills the lengths from a level chip', async () => {
    await openNewMatchForm();
    await chooseOption('Rules', 'Netherlands');

    await press('Club', 'radio');

    expect(getFieldValues(LENGTH_LABELS)).toEqual(['4', '17.5', '2', '5']);
  });

  test('shows only half-time for two periods, and no chips for a single level', async () => {
    await openNewMatchForm();
    await chooseOption('Rules', 'Netherlands');

    await press('Indoor', 'radio');

    expect(getFieldValues(['Periods', 'Minutes', 'Half-time'])).toEqual(['2', '20', '5']);
    expect(screen.queryByLabelText('Break')).not.toBeOnTheScreen();
    expect(queryControl('Club', 'radio')).toBeNull();
  });

  test('remembers the level of the last match of that country', async () => {
    await openNewMatchForm();
    await fillTeamNames();
    await chooseOption('Rules', 'Netherlands');
    await press('U10', 'radio');
    await press('Save');
    await press('Back');

    await press('New match');
    await chooseOption('Rules', 'Netherlands');

    expect(getControl('U10', 'radio')).toBeChecked();
  });

  test('starts Custom from the values last shown, and unlocks them', async () => {
    await openNewMatchForm();
    await chooseOption('Rules', 'Belgium');

    await chooseOption('Rules', 'Custom');

    expect(getFieldValues(LENGTH_LABELS)).toEqual(['4', '17.5', '2', '5']);
    expect(screen.getByLabelText('Periods')).toBeEnabled();
    expect(screen.getByLabelText('Minutes')).toBeEnabled();
  });

  test('locks the rules and periods, but not the breaks, once the match has started', async () => {
    await launchIntoLiveMatch({ details: { presetId: null } });

    await chooseMenuItem('Match details');

    expect(getControl('Rules')).toBeDisabled();
    expect(getControl('Indoor', 'radio')).toBeDisabled();
    expect(screen.getByLabelText('Periods')).toBeDisabled();
    expect(screen.getByLabelText('Minutes')).toBeDisabled();
    expect(screen.getByLabelText('Break')).toBeEnabled();
    expect(screen.getByLabelText('Half-time')).toBeEnabled();
  });
});

describe('teams', () => {
  test('saves the chosen shirt', async () => {
    await openFinishedMatchForm();

    await chooseOption('Away shirt: White', 'Navy');
    await press('Save');
    await press('Match details');

    expect(getControl('Away shirt: Navy')).toBeOnTheScreen();
  });

  test('names both teams, with their shirts, from two suggestions', async () => {
    await openNewMatchForm({ matches: [buildTestMatch()] });

    await press('Northgate');
    await press('Riverside');

    expect(getFieldValues(['Home team', 'Away team'])).toEqual(['Northgate', 'Riverside']);
    expect(getControl('Home shirt: White')).toBeOnTheScreen();
    expect(getControl('Away shirt: Red')).toBeOnTheScreen();
  });

  test('suggests only the teams that contain the typed text', async () => {
    await openNewMatchForm({ matches: [buildTestMatch()] });

    await typeText('Home team', 'gat');

    expect(getControl('Northgate')).toBeOnTheScreen();
    expect(queryControl('Riverside')).toBeNull();
  });

  test('repeats the settings of a finished match without its teams and notes', async () => {
    await launchIntoMatch({
      details: { presetId: 'nl-outdoor-club', location: 'Pitch 2', notes: 'Wet' },
    });

    await chooseMenuItem('New match with these settings');

    expect(getFieldValues([...LENGTH_LABELS, 'Location'])).toEqual([
      '4',
      '17.5',
      '2',
      '5',
      'Pitch 2',
    ]);
    expect(getFieldValues(['Home team', 'Away team', 'Notes'])).toEqual(['', '', '']);
  });
});

describe('temperature', () => {
  test.each([
    ['5', '−5'],
    ['-5', '5'],
    ['', '−'],
  ])('turns "%s" into "%s" with the sign button', async (text, expectedText) => {
    await openNewMatchForm();
    await typeText('Temperature', text);

    await press('Plus or minus');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue(expectedText);
  });

  test.each([
    ['0', / · 0\s°C · /],
    ['12,5', / · 12\.5\s°C · /],
    ['−5', / · −5\s°C · /],
  ])('shows "%s" in the summary', async (text, expectedConditions) => {
    await openFinishedMatchForm();

    await typeText('Temperature', text);
    await press('Save');

    expect(screen.getByText(expectedConditions)).toBeOnTheScreen();
  });

  test('saves the unit that was switched to', async () => {
    await openFinishedMatchForm();

    await press('Switch to °F');
    await typeText('Temperature', '140');
    await press('Save');

    expect(screen.getByText(/ · 140\s°F · /)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('leaves an unchanged form without a question', async () => {
    await openNewMatchForm();

    await press('Back');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await openNewMatchForm();
    await typeText('Home team', 'Riverside');
    await press('Back');

    await press('Keep editing');

    expect(screen.getByLabelText('Home team')).toHaveDisplayValue('Riverside');
  });

  test('saves nothing after "Discard"', async () => {
    await openNewMatchForm();
    await fillTeamNames();
    await press('Back');

    await press('Discard');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('opens the new match ready to start', async () => {
    await openNewMatchForm();
    await fillTeamNames();

    await press('Save');

    expect(getControl('Start 1st quarter')).toBeOnTheScreen();
    expect(getClockText()).toBe('15:00');
  });

  test('creates one match on a double tap', async () => {
    await openNewMatchForm();
    await fillTeamNames();

    await doubleTap('Save');
    await press('Back');

    expect(getMatchRowLabels()).toHaveLength(1);
  });

  test('renames a team without stopping the clock', async () => {
    await launchIntoLiveMatch();
    await chooseMenuItem('Match details');
    await typeText('Home team', "'s-Hertogenbosch");
    await advanceTime(3000);

    await press('Save');

    expect(getControl("Score for 's-Hertogenbosch")).toBeOnTheScreen();
    expect(getClockText()).toBe('09:57');
  });

  test('requests notification permission at the first save, and not before', async () => {
    const { alerts } = await openNewMatchForm();
    await fillTeamNames();
    expect(alerts.permission).toBe('undetermined');

    await press('Save');

    expect(alerts.permission).toBe('granted');
  });
});
