import { applyLanguage } from '../../src/i18n/i18n';
import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import { createWatch } from '../../src/services/receivers/watch';
import {
  findDecodingErrors,
  listCaptures,
  parseDecodableStructs,
  readSource,
} from './helpers/nativeSources';
import { buildRealState, MATCH_STATES } from './helpers/realStates';
import { nativeWatch, resetNativeWatch } from './helpers/watchConnectivity';

jest.mock('react-native-watch-connectivity', () =>
  require('./helpers/watchConnectivity').loadWatchConnectivity(),
);

const STRUCTS = parseDecodableStructs(readSource('targets/watch/CompanionState.swift'));

async function sendState(state) {
  await createWatch().show(state);
  return nativeWatch.updateApplicationContext.mock.lastCall[0];
}

async function findWatchDecodingErrors(state) {
  const { stateJson } = await sendState(state);
  return findDecodingErrors(STRUCTS, 'CompanionState', JSON.parse(stateJson));
}

beforeEach(() => {
  applyLanguage('en');
  resetNativeWatch();
});

test('sends the message keys that the watch reads', async () => {
  const message = await sendState(buildRealState(null));

  expect(Object.keys(message).sort()).toEqual(
    listCaptures(readSource('targets/watch/PhoneConnection.swift'), /message\["(\w+)"\]/g),
  );
});

test.each([...MATCH_STATES, null])('decodes the match state %s', async (matchState) => {
  expect(await findWatchDecodingErrors(buildRealState(matchState))).toEqual([]);
});

test.each(Object.keys(LANGUAGE_NAMES))('decodes the labels in %s', async (language) => {
  applyLanguage(language);

  expect(await findWatchDecodingErrors(buildRealState('running'))).toEqual([]);
});

test('detects a field that the watch could not decode', async () => {
  const state = buildRealState('running');
  delete state.match.cards[1].label;

  expect(await findWatchDecodingErrors(state)).toEqual(['CompanionState.match.cards.1.label']);
});

test('recognizes each match state, with ready as the default', () => {
  const cases = listCaptures(readSource('targets/watch/ClockReading.swift'), /case "(\w+)"/g);

  expect(MATCH_STATES.map((matchState) => buildRealState(matchState).match.state).sort()).toEqual(
    [...cases, 'ready'].sort(),
  );
});

test('recognizes the status of a free user', () => {
  const { status } = buildRealState('running', { isSubscriber: false });

  expect(readSource('targets/watch/RootView.swift')).toContain(`state.status == "${status}"`);
});

test('recognizes the colour of a green card', () => {
  const [greenCard] = buildRealState('running').match.cards;

  expect(readSource('targets/watch/CardRow.swift')).toContain(`colour == "${greenCard.colour}"`);
});

test('sends shirt colours in the #RRGGBB form that the watch parses', () => {
  expect(buildRealState('ready').match).toMatchObject({
    homeColour: expect.stringMatching(/^#[0-9A-F]{6}$/i),
    homeTextColour: expect.stringMatching(/^#[0-9A-F]{6}$/i),
  });
});

test.each(listCaptures(readSource('targets/watch/RootView.swift'), /localized: "(.+?)"/g))(
  'has "%s" in every language before the first state',
  (key) => {
    const { strings } = JSON.parse(readSource('targets/watch/Localizable.xcstrings'));

    expect(Object.keys(strings[key].localizations).sort()).toEqual(
      Object.keys(LANGUAGE_NAMES).sort(),
    );
  },
);
