import {
  createMatchState,
  NO_MATCH_STATE,
  PAUSED,
  START_MS,
  YELLOW_CARD,
} from '../../../tests/native/helpers/companionStates';
import {
  activityKit,
  NativeActivity,
  resetActivityKit,
} from '../../../tests/native/helpers/nativeWidgets';
import { createMatchActivity } from './matchActivity';

jest.mock(
  'expo-widgets/build/ExpoWidgets',
  () => require('../../../tests/native/helpers/nativeWidgets').nativeWidgets,
);

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  resetActivityKit();
});

test('starts an activity that turns stale when the period ends', async () => {
  await createMatchActivity().show(createMatchState());

  expect(activityKit.activities).toMatchObject([
    {
      props: { current: { phase: 'running' }, stale: { phase: 'timeUp' } },
      staleAtMs: START_MS + 504_000,
    },
  ]);
});

test('clears the stale date on pause', async () => {
  const matchActivity = createMatchActivity();
  await matchActivity.show(createMatchState());

  await matchActivity.show(createMatchState(PAUSED));

  expect(activityKit.activities).toMatchObject([
    { props: { current: { phase: 'paused' } }, staleAtMs: undefined },
  ]);
});

test('updates the activity of an earlier launch', async () => {
  await createMatchActivity().show(createMatchState());

  await createMatchActivity().show(createMatchState({ homeScore: 3 }));

  expect(activityKit.activities).toMatchObject([{ props: { home: { score: 3 } } }]);
});

test('ends the activity when there is no match', async () => {
  await createMatchActivity().show(createMatchState());

  await createMatchActivity().show(NO_MATCH_STATE);

  expect(activityKit.activities).toMatchObject([{ dismissal: 'immediate' }]);
});

test('keeps one activity of several', async () => {
  activityKit.activities = [new NativeActivity(), new NativeActivity()];

  await createMatchActivity().show(createMatchState());

  expect(activityKit.activities.map(({ dismissal }) => dismissal)).toEqual([
    undefined,
    'immediate',
  ]);
});

test('stays below the 4 kB limit with the longest names and many cards', async () => {
  const name = '🏑'.repeat(30);
  const card = { ...YELLOW_CARD, id: 'x'.repeat(36), label: `#99 ${name}` };

  await createMatchActivity().show(
    createMatchState({ homeName: name, awayName: name, cards: Array(20).fill(card) }),
  );

  const contentJson = JSON.stringify({ props: JSON.stringify(activityKit.activities[0].props) });
  expect(Buffer.byteLength(contentJson)).toBeLessThan(3000);
});
