import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform, Vibration } from 'react-native';
import { createAlarm } from './alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../assets/sounds/period_end.wav', () => 'period_end.wav');
jest.mock('../../assets/sounds/card_expiry.wav', () => 'card_expiry.wav');
jest.mock('../../assets/sounds/reminder.wav', () => 'reminder.wav');
jest.mock('../../assets/sounds/timer_warning.wav', () => 'timer_warning.wav');
jest.mock('../../assets/sounds/timer_end.wav', () => 'timer_end.wav');

const PERIOD_END = { alertType: 'period_end', sound: true, vibration: true };
const CARD_EXPIRY = { alertType: 'card_expiry', sound: true, vibration: true };

let players;
let vibrations;

function createPlayer(source) {
  const player = { source, playing: false, isRegistered: true, isReleased: false };
  function createMethod(changes) {
    return () => {
      if (player.isReleased) {
        throw new Error('Cannot use a shared object that was already released.');
      }
      Object.assign(player, changes);
    };
  }
  players.push(player);
  return Object.assign(player, {
    play: createMethod({ playing: true }),
    pause: createMethod({ playing: false }),
    remove: createMethod({ isRegistered: false }),
    release: createMethod({ isReleased: true }),
  });
}

function getPlayingSources() {
  return players.filter((player) => player.playing).map((player) => player.source);
}

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.clearAllMocks();
  players = [];
  vibrations = [];
  createAudioPlayer.mockImplementation(createPlayer);
  setAudioModeAsync.mockResolvedValue(undefined);
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => {});
  jest.spyOn(Vibration, 'vibrate').mockImplementation((pattern) => {
    vibrations.push(pattern ?? `pulse at ${Date.now()}`);
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('sound', () => {
  test.each([
    ['period_end', 'period_end.wav'],
    ['card_expiry', 'card_expiry.wav'],
    ['pause_reminder', 'reminder.wav'],
    ['one_minute_left', 'reminder.wav'],
    ['break_over', 'reminder.wav'],
    ['corner_warning', 'timer_warning.wav'],
    ['corner_end', 'timer_end.wav'],
    ['attempt_end', 'timer_end.wav'],
  ])('plays %s as %s', async (alertType, expectedSource) => {
    await createAlarm().play({ alertType, sound: true, vibration: false });

    expect(getPlayingSources()).toEqual([expectedSource]);
  });

  test('overrides the silent switch and only lowers other audio', async () => {
    await createAlarm().play(PERIOD_END);

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
  });

  test('leaves the audio session alone when sound is off', async () => {
    await createAlarm().play({ ...PERIOD_END, sound: false });

    expect(players).toEqual([]);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test('replays a sound from its beginning, in a new player', async () => {
    const alarm = createAlarm();
    await alarm.play(PERIOD_END);

    await alarm.play(PERIOD_END);

    expect(players).toMatchObject([{ playing: false, isReleased: true }, { playing: true }]);
  });

  test('plays only the later of two simultaneous signals', async () => {
    const alarm = createAlarm();

    await Promise.all([alarm.play(CARD_EXPIRY), alarm.play(PERIOD_END)]);

    expect(getPlayingSources()).toEqual(['period_end.wav']);
  });

  test('stays silent when stopped before the sound starts', async () => {
    const alarm = createAlarm();
    const playPromise = alarm.play(PERIOD_END);

    alarm.stop();
    await playPromise;

    expect(getPlayingSources()).toEqual([]);
  });

  test('can be stopped twice', async () => {
    const alarm = createAlarm();
    await alarm.play(PERIOD_END);

    alarm.stop();
    alarm.stop();

    expect(getPlayingSources()).toEqual([]);
  });

  test('leaves no player to resume after the app goes to the background', async () => {
    await createAlarm().play(PERIOD_END);

    emitAppState('background');

    expect(players).toMatchObject([{ playing: false, isRegistered: false }]);
  });

  test('keeps playing while the app is inactive', async () => {
    await createAlarm().play(PERIOD_END);

    emitAppState('inactive');

    expect(getPlayingSources()).toEqual(['period_end.wav']);
  });
});

describe('vibration', () => {
  const expectedCardVibrations = Platform.select({
    ios: ['pulse at 0', 'pulse at 900', 'pulse at 1800'],
    android: [[0, 200, 100, 300, 300, 200, 100, 300]],
  });

  test("uses the platform's pattern for the signal", async () => {
    await createAlarm().play(CARD_EXPIRY);
    jest.runAllTimers();

    expect(vibrations).toEqual(expectedCardVibrations);
  });

  test('does not vibrate when vibration is off', async () => {
    await createAlarm().play({ ...CARD_EXPIRY, vibration: false });
    jest.runAllTimers();

    expect(vibrations).toEqual([]);
  });

  test('vibrates even when the audio session fails', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));

    await expect(createAlarm().play(CARD_EXPIRY)).rejects.toThrow('Session activation failed');
    jest.runAllTimers();

    expect(vibrations).toEqual(expectedCardVibrations);
  });

  test('replaces the pattern in progress', async () => {
    const alarm = createAlarm();
    await alarm.play(PERIOD_END);
    vibrations = [];

    await alarm.play(CARD_EXPIRY);
    jest.runAllTimers();

    expect(vibrations).toEqual(expectedCardVibrations);
  });

  test('ends the pattern on stop', async () => {
    const alarm = createAlarm();
    await alarm.play(PERIOD_END);
    jest.advanceTimersByTime(600);
    vibrations = [];
    Vibration.cancel.mockClear();

    alarm.stop();
    jest.runAllTimers();

    expect(vibrations).toEqual([]);
    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });
});
