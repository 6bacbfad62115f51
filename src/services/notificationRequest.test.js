import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { prepareNotificationRequest } from './notificationRequest';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
}));

const PERIOD_END_PATTERN = [0, 900, 150, 900, 150, 900];

function prepareRequest({ fireAtMs = 60_200, ...options } = {}) {
  return prepareNotificationRequest('period', fireAtMs, 'Time!', '<b>A&B</b> – {{count}}', {
    matchId: 'match-1',
    alertType: 'period_end',
    sound: true,
    vibration: true,
    ...options,
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  setNotificationChannelAsync.mockClear();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('builds a time-sensitive request without a channel', async () => {
    await expect(prepareRequest()).resolves.toStrictEqual({
      identifier: 'period',
      content: {
        title: 'Time!',
        body: '<b>A&B</b> – {{count}}',
        data: { matchId: 'match-1', fireAtMs: 60_200 },
        sound: 'period_end.wav',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: 61_000 },
    });
    expect(setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test.each([
    [60_000, 60_000],
    [60_001, 61_000],
    [60_999, 61_000],
  ])('rounds %i ms up to %i ms', async (fireAtMs, expectedDate) => {
    const { trigger } = await prepareRequest({ fireAtMs });

    expect(trigger.date).toBe(expectedDate);
  });

  test.each([
    [true, true, 'card_expiry.wav'],
    [true, false, 'card_expiry.wav'],
    [false, true, 'silence.wav'],
    [false, false, false],
  ])('maps sound %s and vibration %s to the sound %s', async (sound, vibration, expectedSound) => {
    const { content } = await prepareRequest({ alertType: 'card_expiry', sound, vibration });

    expect(content.sound).toBe(expectedSound);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('builds a request for the exact millisecond on its channel', async () => {
    await expect(prepareRequest()).resolves.toStrictEqual({
      identifier: 'period',
      content: {
        title: 'Time!',
        body: '<b>A&B</b> – {{count}}',
        data: { matchId: 'match-1', fireAtMs: 60_200 },
        sound: 'period_end.wav',
        vibrate: PERIOD_END_PATTERN,
        priority: 'max',
      },
      trigger: { type: 'date', date: 60_200, channelId: 'periodEnd-soundAndVibration' },
    });
  });

  test.each([
    ['periodEnd-soundAndVibration', true, true, 'period_end.wav', PERIOD_END_PATTERN],
    ['periodEnd-soundOnly', true, false, 'period_end.wav', null],
    ['periodEnd-vibrationOnly', false, true, null, PERIOD_END_PATTERN],
    ['periodEnd-silent', false, false, null, null],
  ])(
    'creates the channel %s for sound %s and vibration %s',
    async (expectedChannelId, sound, vibration, expectedSound, expectedPattern) => {
      const { trigger } = await prepareRequest({ sound, vibration });

      expect(trigger.channelId).toBe(expectedChannelId);
      expect(setNotificationChannelAsync).toHaveBeenCalledWith(expectedChannelId, {
        name: expect.any(String),
        importance: 6,
        sound: expectedSound,
        audioAttributes: { usage: 4 },
        enableVibrate: vibration,
        vibrationPattern: expectedPattern,
        showBadge: false,
      });
    },
  );

  test('repeats the pattern in the content of a vibration-only alert', async () => {
    const { content } = await prepareRequest({ sound: false });

    expect(content).toMatchObject({ sound: false, vibrate: PERIOD_END_PATTERN });
  });

  test('omits the pattern from the content when vibration is off', async () => {
    const { content } = await prepareRequest({ vibration: false });

    expect(content).not.toHaveProperty('vibrate');
  });

  test('gives every channel its own translated name', async () => {
    const alertTypes = ['period_end', 'card_expiry', 'break_over', 'corner_warning', 'corner_end'];
    for (const alertType of alertTypes) {
      await prepareRequest({ alertType, sound: true, vibration: true });
      await prepareRequest({ alertType, sound: true, vibration: false });
      await prepareRequest({ alertType, sound: false, vibration: true });
      await prepareRequest({ alertType, sound: false, vibration: false });
    }

    const names = setNotificationChannelAsync.mock.calls.map(([, channel]) => channel.name);
    expect(new Set(names).size).toBe(20);
    expect(names.join()).not.toContain('notificationChannels');
  });
});
