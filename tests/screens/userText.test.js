import { screen } from '@testing-library/react-native';

import { launchIntoLiveMatch, launchIntoMatch } from '../helpers/appScenarios';
import { advanceTime } from '../helpers/launchApp';
import { chooseMenuItem, getControl, press, swipeBall, typeText } from '../helpers/userActions';

describe.each(['<b>A&B</b>', 'A$&B', '{{count}}', '{{awayName}}', '{{score}}', '$t(common.ok)'])(
  'the text %s appears as typed',
  (text) => {
    const details = { homeName: text, location: text, notes: text };

    test('on Live match, in its toast and in its banner', async () => {
      await launchIntoLiveMatch({ playedMinutes: 14.95, details });
      await swipeBall('home');

      await press('Undo');
      await advanceTime(3000);

      expect(getControl(`Score for ${text}`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`${text}: 0`)).toBeOnTheScreen();
      expect(screen.getByText(`Undone: Goal · ${text} · minute 15`)).toBeOnTheScreen();
      expect(screen.getByText(`${text} v Northgate`)).toBeOnTheScreen();
    });

    test('in the summary', async () => {
      await launchIntoMatch({ details });

      expect(screen.getByLabelText(`${text} 0–0 Northgate`)).toBeOnTheScreen();
      expect(screen.getByText(` · ${text} · Outdoor`, { exact: false })).toBeOnTheScreen();
    });

    test('in the delete confirmation', async () => {
      await launchIntoMatch({ details });

      await chooseMenuItem('Delete match');

      expect(
        screen.getByText(`${text} v Northgate will be deleted`, { exact: false }),
      ).toBeOnTheScreen();
    });

    test('in a search without results', async () => {
      await launchIntoMatch();
      await press('Back');
      await press('Search by team');

      await typeText('Search by team', text);

      expect(screen.getByText(`contains “${text}”.`, { exact: false })).toBeOnTheScreen();
    });
  },
);
