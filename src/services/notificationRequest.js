import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ensureChannel } from './notificationChannels';
import { SIGNALS_BY_ALERT_TYPE } from './signals';

function getIosSound(signal, { sound, vibration }) {
  if (sound) {
    return signal.soundFileName;
  }
  // iOS vibrates only for a notification that has a sound.
  return vibration ? 'silence.wav' : false;
}

function getIosFields(signal, fireAtMs, options) {
  return {
    content: { sound: getIosSound(signal, options), interruptionLevel: 'timeSensitive' },
    // iOS truncates trigger dates to whole seconds, so round fireAtMs up.
    trigger: { date: Math.ceil(fireAtMs / 1000) * 1000 },
  };
}

async function prepareAndroidFields(signal, fireAtMs, options) {
  return {
    // Android 7 has no channels, and on later versions expo-notifications silences a notification
    // whose content has neither a sound nor a vibration, whatever its channel specifies.
    content: {
      sound: options.sound ? signal.soundFileName : false,
      ...(options.vibration && { vibrate: signal.androidVibrationMs }),
      priority: Notifications.AndroidNotificationPriority.MAX,
    },
    trigger: { date: fireAtMs, channelId: await ensureChannel(signal, options) },
  };
}

/** Resolves to the argument of `scheduleNotificationAsync`, with its Android channel created. */
export async function prepareNotificationRequest(id, fireAtMs, title, body, options) {
  const signal = SIGNALS_BY_ALERT_TYPE[options.alertType];
  const { content, trigger } =
    Platform.OS === 'ios'
      ? getIosFields(signal, fireAtMs, options)
      : await prepareAndroidFields(signal, fireAtMs, options);
  return {
    identifier: id,
    // data holds fireAtMs because iOS reports a pending date trigger as a relative interval.
    content: { ...content, title, body, data: { matchId: options.matchId, fireAtMs } },
    trigger: { ...trigger, type: Notifications.SchedulableTriggerInputTypes.DATE },
  };
}
