import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from '../helpers/launchApp';
import { getLabels } from '../helpers/screenReadings';
import { hangCalls, rejectCalls } from '../helpers/serviceFaults';
import { press } from '../helpers/userActions';

const DUTCH_LINK = 'Netherlands, Outdoor: Official rules';
const DUTCH_URL = 'https://www.knhb.nl/spelregels-hockey';

async function openRules(arrange) {
  const services = await launchApp({ arrange });
  await press('Rules');
  return services;
}

test.each(['Outdoor', 'Indoor'])(
  'has an %s link for ten countries and the FIH',
  async (variant) => {
    await openRules();

    const labels = getLabels(new RegExp(`, ${variant}: (Official rules|Federation website)$`));

    expect(labels.map((label) => label.split(',')[0])).toEqual([
      'International (FIH)',
      'Argentina',
      'Australia',
      'Belgium',
      'England',
      'France',
      'Germany',
      'India',
      'Netherlands',
      'New Zealand',
      'Spain',
    ]);
  },
);

test('shows the durations and card times while offline', async () => {
  await openRules(({ connectivity }) => Object.assign(connectivity, { isOffline: true }));

  expect(screen.getByText(/2 × 35 min/)).toBeOnTheScreen();
  expect(screen.getByText(/^Break 2 min\W+Half-time 15 min$/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Yellow card: 5 min')).toHaveLength(11);
  expect(screen.getAllByLabelText('Green card: 1 min')).toHaveLength(11);
});

test.each([
  [DUTCH_LINK, DUTCH_URL],
  ['Belgium, Indoor: Official rules', 'https://hockey.be/nl/officials-division/spelregels-indoor/'],
  ['England, Outdoor: Federation website', 'https://www.englandhockey.co.uk/'],
  [
    'England, Outdoor: FIH rulebook',
    'https://www.fih.hockey/about-fih/official-documents/rules-of-hockey',
  ],
])('opens "%s"', async (name, expectedUrl) => {
  const { browser } = await openRules();

  await press(name, 'link');

  expect(browser.openedUrls).toEqual([expectedUrl]);
});

test('says so when no browser opens', async () => {
  const { browser } = await openRules();
  browser.isFailing = true;

  await press(DUTCH_LINK, 'link');

  expect(screen.getByText('The link could not be opened.')).toBeOnTheScreen();
});

test.each([
  ['rejects', rejectCalls],
  ['hangs', hangCalls],
])('opens the link within 3 s when the connectivity check %s', async (_, injectFault) => {
  const { browser } = await openRules(({ connectivity }) => injectFault(connectivity, 'isOnline'));

  await press(DUTCH_LINK, 'link');
  await advanceTime(3000);

  expect(browser.openedUrls).toEqual([DUTCH_URL]);
});
