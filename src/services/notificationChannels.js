import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n/i18n';

function getModeName({ sound, vibration }) {
  if (sound) {
    return vibration ? 'soundAndVibration' : 'soundOnly';
  }
  return vibration ? 'vibrationOnly' : 'silent';
}

/**
 * Creates the Android channel for `signal`, or updates its name, and resolves to its id. Android
 * fixes a channel's sound and vibration at creation, so each combination has its own channel, and
 * a changed pattern needs a new id.
 */
export async function ensureChannel(signal, { sound, vibration }) {
  const modeName = getModeName({ sound, vibration });
  const channelId = `${signal.name}-${modeName}`;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('notificationChannels.name', {
      signal: i18n.t(`notificationChannels.signals.${signal.name}`),
      mode: i18n.t(`notificationChannels.modes.${modeName}`),
    }),
    importance: Notifications.AndroidImportance.HIGH,
    sound: sound ? signal.soundFileName : null,
    // The alarm stream has its own volume, which the ringer mode does not mute.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: vibration,
    vibrationPattern: vibration ? signal.androidVibrationMs : null,
    showBadge: false,
  });
  return channelId;
}
