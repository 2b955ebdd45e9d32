import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import type { SoundName } from '../../../domain/push/pushGateway';
import type { SoundPlayer } from '../../services';
import { SOUND_FILES } from './soundFiles';

const MAX_SOUND_DURATION_MS = 3_000;
const ALARM_VIBRATION_PATTERN_MS = [0, 500, 200, 500];

export function createSoundPlayer(): SoundPlayer {
  const player = createAudioPlayer();
  let busyUntil = 0;

  async function playFile(name: SoundName): Promise<void> {
    // Only an alarm overrides the ring/silent switch, and iOS can duck other audio only then.
    await setAudioModeAsync({
      playsInSilentMode: name !== 'chime',
      interruptionMode: name === 'chime' ? 'mixWithOthers' : 'duckOthers',
    });
    player.replace(SOUND_FILES[name]);
    player.play();
  }

  return {
    play(name) {
      if (name === 'chime' && Date.now() < busyUntil) return;
      busyUntil = Date.now() + MAX_SOUND_DURATION_MS;
      // The app plays at the media volume, which may be zero.
      if (name !== 'chime') Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS);
      playFile(name).catch(console.warn);
    },
    stop() {
      busyUntil = 0;
      player.pause();
      Vibration.cancel();
    },
  };
}
