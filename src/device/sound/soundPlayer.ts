import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { SoundName } from '../../../domain/push/pushGateway';
import type { SoundPlayer } from '../../services';
import { SOUND_FILES } from './soundFiles';

const MAX_SOUND_DURATION_MS = 3_000;

export function createSoundPlayer(): SoundPlayer {
  const player = createAudioPlayer();
  let busyUntil = 0;

  async function playFile(name: SoundName): Promise<void> {
    // Only an alarm overrides the ring/silent switch.
    await setAudioModeAsync({
      playsInSilentMode: name !== 'chime',
      interruptionMode: 'duckOthers',
    });
    player.replace(SOUND_FILES[name]);
    player.play();
  }

  return {
    play(name) {
      if (name === 'chime' && Date.now() < busyUntil) return;
      busyUntil = Date.now() + MAX_SOUND_DURATION_MS;
      playFile(name).catch(console.warn);
    },
    stop() {
      busyUntil = 0;
      player.pause();
    },
  };
}
