import {
  createMatchState,
  GREEN_CARD,
  HALF_TIME,
  PAUSED,
  START_MS,
  YELLOW_CARD,
} from '../../../tests/native/helpers/companionStates';
import { evaluateLayout, listProps } from '../../../tests/native/helpers/evaluateLayout';
import { activityKit, resetActivityKit } from '../../../tests/native/helpers/nativeWidgets';
import { createMatchActivity } from './matchActivity';

jest.mock(
  'expo-widgets/build/ExpoWidgets',
  () => require('../../../tests/native/helpers/nativeWidgets').nativeWidgets,
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (moduleName, viewName) => viewName,
}));

async function renderActivity(matchOverrides, environment = { isStale: false }) {
  await createMatchActivity().show(createMatchState(matchOverrides));
  return evaluateLayout(activityKit.layoutSource, activityKit.activities[0].props, environment);
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  resetActivityKit();
});

test.each(['banner', 'expandedBottom'])('shows period, teams and score in %s', async (region) => {
  const regions = await renderActivity({ awayScore: 0 });

  expect(listProps(regions[region], 'text')).toEqual([
    '2nd quarter',
    'Riverside',
    '2',
    'Northgate',
    '0',
  ]);
});

test.each(['banner', 'bannerSmall', 'compactTrailing', 'minimal', 'expandedBottom'])(
  'lets the system count the period down in %s',
  async (region) => {
    const regions = await renderActivity();

    expect(listProps(regions[region], 'timerInterval')).toEqual([
      { lower: START_MS, upper: START_MS + 504_000 },
    ]);
  },
);

test('names the teams of the compact score for VoiceOver', async () => {
  const { compactLeading } = await renderActivity();

  expect(compactLeading.props.text).toBe('2–1');
  expect(compactLeading.props.modifiers).toContainEqual({
    $type: 'accessibilityLabel',
    label: 'Riverside 2, Northgate 1',
  });
});

test('freezes the clock on pause', async () => {
  const { banner } = await renderActivity(PAUSED);

  expect(listProps(banner, 'text').slice(0, 2)).toEqual(['Paused · 2nd quarter', '8:24']);
});

test('reads as time-up once stale', async () => {
  const { banner } = await renderActivity({}, { isStale: true });

  expect(listProps(banner, 'text').slice(0, 2)).toEqual(['Time’s up · 2nd quarter', '0:00']);
});

test('counts an overrun break up behind a plus sign', async () => {
  const { banner } = await renderActivity(HALF_TIME, { isStale: true });

  expect(listProps(banner, 'text').slice(0, 2)).toEqual(['Half-time', '+']);
  expect(listProps(banner, 'countsDown')).toEqual([false]);
});

test.each([
  ['running', {}, '#1F4FA3'],
  ['paused', PAUSED, '#FFB627'],
  ['break', HALF_TIME, '#095C40'],
])('tints the lock screen for the state %s', async (state, matchOverrides, color) => {
  const { banner } = await renderActivity(matchOverrides);

  expect(banner.props.modifiers).toContainEqual({ $type: 'activityBackgroundTint', color });
});

test('tells cards apart by shape', async () => {
  const { banner } = await renderActivity({ cards: [GREEN_CARD, YELLOW_CARD] });

  expect(listProps(banner, 'systemName').slice(-4)).toEqual([
    'triangle.fill',
    'triangle',
    'square.fill',
    'square',
  ]);
});
