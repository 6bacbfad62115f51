import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { createAppIcon } from './appIcon';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => {
  getAppIconName.mockReset().mockReturnValue(null);
  setAlternateAppIcon.mockReset().mockImplementation(async (name) => name);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['default', null],
  ['green', 'Green'],
  ['indoor', 'Indoor'],
  ['night', 'Night'],
])('sets the icon %s by its native name %s', async (iconName, expectedName) => {
  await createAppIcon().setIcon(iconName);

  expect(setAlternateAppIcon.mock.calls).toEqual([[expectedName]]);
});

test('rejects when the device refuses', async () => {
  setAlternateAppIcon.mockRejectedValue(new Error('The operation was cancelled.'));

  await expect(createAppIcon().setIcon('green')).rejects.toThrow('The operation was cancelled.');
});

test('retries an icon that the device refused', async () => {
  const appIcon = createAppIcon();
  setAlternateAppIcon.mockRejectedValueOnce(new Error('The operation was cancelled.'));
  await appIcon.setIcon('green').catch(() => {});

  await appIcon.setIcon('green');

  expect(setAlternateAppIcon.mock.calls).toEqual([['Green'], ['Green']]);
});

test('does not set the same icon twice', async () => {
  const appIcon = createAppIcon();

  await appIcon.setIcon('green');
  await appIcon.setIcon('green');

  expect(setAlternateAppIcon.mock.calls).toEqual([['Green']]);
});

describe('a second change in one launch', () => {
  test('succeeds on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const appIcon = createAppIcon();
    await appIcon.setIcon('green');

    await appIcon.setIcon('night');

    expect(setAlternateAppIcon.mock.calls).toEqual([['Green'], ['Night']]);
  });

  test.each(['night', 'default'])('to %s is refused on Android', async (iconName) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const appIcon = createAppIcon();
    await appIcon.setIcon('green');

    await expect(appIcon.setIcon(iconName)).rejects.toMatchObject({ code: 'restart_needed' });

    expect(setAlternateAppIcon.mock.calls).toEqual([['Green']]);
  });

  test('succeeds on Android once the activity has started from the new icon', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const appIcon = createAppIcon();
    await appIcon.setIcon('green');
    getAppIconName.mockReturnValue('Green');

    await appIcon.setIcon('night');

    expect(setAlternateAppIcon.mock.calls).toEqual([['Green'], ['Night']]);
  });
});
