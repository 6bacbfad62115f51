import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { SIGNALS_BY_ALERT_TYPE } from './signals';
import { createVibrator } from './vibrator';

// Ducking lowers other apps' audio for the length of the signal and then restores it.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };

/** @returns {import('./interfaces').Alarm} */
export function createAlarm() {
  const vibrator = createVibrator();
  let currentPlayer = null;

  function stop() {
    vibrator.stop();
    if (currentPlayer === null) {
      return;
    }
    const player = currentPlayer;
    currentPlayer = null;
    // pause() ends the ducking, remove() unregisters the player and release() frees it.
    player.pause();
    player.remove();
    player.release();
  }

  async function play({ alertType, sound, vibration }) {
    const signal = SIGNALS_BY_ALERT_TYPE[alertType];
    stop();
    if (vibration) {
      vibrator.start(signal);
    }
    if (!sound) {
      return;
    }
    // A finished player stays at the end of its sound, whereas a new one starts at the beginning.
    const player = createAudioPlayer(signal.soundAsset);
    currentPlayer = player;
    await setAudioModeAsync(AUDIO_MODE);
    if (player === currentPlayer) {
      player.play();
    }
  }

  // expo-audio pauses a registered player in the background and resumes it in the foreground,
  // which would sound the rest of an old alarm during play.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      stop();
    }
  });

  return { play, stop };
}
