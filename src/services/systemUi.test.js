import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createSystemUi } from './systemUi';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  createSystemUi().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('sets the background colour of the root view', async () => {
  await createSystemUi().setBackgroundColor('#101820');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#101820');
});

test('rejects when the background colour cannot be set', async () => {
  setBackgroundColorAsync.mockRejectedValueOnce(new Error('No current activity'));

  await expect(createSystemUi().setBackgroundColor('#101820')).rejects.toThrow(
    'No current activity',
  );
});
