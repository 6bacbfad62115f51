import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/match/backup';
import { buildTestMatch } from '../helpers/appScenarios';
import { launchApp, START_MS } from '../helpers/launchApp';
import { getClockText, getMatchRowLabels } from '../helpers/screenReadings';
import { rejectCalls } from '../helpers/serviceFaults';
import { getControl, openMatch, press, pressEach, queryControl } from '../helpers/userActions';

const FINISHED_MATCH = buildTestMatch({
  id: 'finished',
  details: { homeName: 'Oakfield' },
  incidents: [{ minute: 10, team: 'home' }],
});
const RUNNING_MATCH = buildTestMatch({ playedMinutes: 5 });
const BACKUP_TEXT = serializeBackup([FINISHED_MATCH, RUNNING_MATCH], START_MS);

async function openSettings(launchOptions) {
  const services = await launchApp(launchOptions);
  await press('Settings');
  return services;
}

async function pickFile(fileText, launchOptions) {
  const { filePicker } = await openSettings(launchOptions);
  filePicker.fileText = fileText;
  await press(/^Import matches/);
}

function editBackup(changes) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

describe('export', () => {
  test('gives a file that lists the same matches in an empty app', async () => {
    const { sharing } = await launchApp({ matches: [FINISHED_MATCH] });
    const expectedRows = getMatchRowLabels();
    await pressEach(['Settings', /^Export matches/]);
    screen.unmount();

    await pickFile(sharing.sharedItems[0].json);
    await pressEach(['Import', 'Back']);

    expect(sharing.sharedItems[0].fileName).toMatch(/^pushback-backup-2027-01-1[01]\.json$/);
    expect(expectedRows).toHaveLength(1);
    expect(getMatchRowLabels()).toEqual(expectedRows);
  });

  test('says that there is nothing to export', async () => {
    const { sharing } = await openSettings();

    await press(/^Export matches/);

    expect(screen.getByText('There are no matches to export yet.')).toBeOnTheScreen();
    expect(sharing.sharedItems).toEqual([]);
  });

  test('says so when the share sheet rejects', async () => {
    const { sharing } = await openSettings({ matches: [FINISHED_MATCH] });
    sharing.isFailing = true;

    await press(/^Export matches/);

    expect(screen.getByText('The backup could not be created.')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('says how many matches it will add, and adds none when cancelled', async () => {
    await pickFile(BACKUP_TEXT);
    expect(getControl('Add 2 matches?', 'heading')).toBeOnTheScreen();

    await pressEach(['Cancel', 'Back']);

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('skips a match that is already here', async () => {
    await pickFile(BACKUP_TEXT, { matches: [FINISHED_MATCH] });
    expect(screen.getByText(/1 match is already here and will be skipped/)).toBeOnTheScreen();

    await pressEach(['Import', 'Back']);

    expect(screen.getByText('1 match added.')).toBeOnTheScreen();
    expect(getMatchRowLabels()).toHaveLength(2);
  });

  test('says that a file has nothing to add', async () => {
    await pickFile(BACKUP_TEXT, { matches: [FINISHED_MATCH, RUNNING_MATCH] });

    expect(getControl('Nothing to add', 'heading')).toBeOnTheScreen();
  });

  test('brings a running match in as paused', async () => {
    await pickFile(BACKUP_TEXT);

    await pressEach(['Import', 'Back']);
    await openMatch();

    expect(getClockText()).toBe('10:00');
    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('shows nothing when the picker is cancelled', async () => {
    await pickFile(null);

    expect(queryControl(/^(OK|Import)$/)).toBeNull();
  });

  test.each([
    ['an unrecognized', 'Dear umpire', 'This is not a Pushback backup file.'],
    ['a truncated', BACKUP_TEXT.slice(0, -20), /^The backup file is incomplete or damaged/],
    ['a newer', editBackup({ schemaVersion: 2 }), /^This backup was made by a newer version/],
    [
      'an undated',
      editBackup({ exportedAtMs: null }),
      'The backup file has an invalid “exportedAtMs”.',
    ],
    [
      'an inconsistent',
      editBackup({ matches: [FINISHED_MATCH, { ...RUNNING_MATCH, periodCount: 9 }] }),
      'Match 2 in the file has an invalid “periodCount”.',
    ],
  ])('refuses %s file with the cause and changes nothing', async (_, fileText, expectedCause) => {
    await pickFile(fileText);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    await pressEach(['OK', 'Back']);
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });

  test('refuses a file above 50 MB without reading it', async () => {
    const { filePicker } = await openSettings();
    const readText = jest.fn();
    jest.spyOn(filePicker, 'pickFile').mockResolvedValue({ sizeBytes: 50_000_001, readText });

    await press(/^Import matches/);

    expect(screen.getByText('The file is larger than 50 MB.')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('says so when the file cannot be read', async () => {
    const { filePicker } = await openSettings();
    rejectCalls(filePicker, 'pickFile');

    await press(/^Import matches/);

    expect(screen.getByText('The file could not be read.')).toBeOnTheScreen();
  });
});
