import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import type { SoundName } from '../../domain/push/pushGateway';

const SAMPLE_RATE = 22_050;
const FADE_SECONDS = 0.008;

/** A tone that glides from `startHz` to `endHz`. 0 Hz is silence. */
type Tone = [seconds: number, startHz: number, endHz?: number];

function repeatTones(count: number, ...tones: Tone[]): Tone[] {
  return Array.from({ length: count }, () => tones).flat();
}

// The alarms differ in rhythm as well as pitch, so that they can be told apart in a noisy room.
const PATTERNS: Record<SoundName, Tone[]> = {
  alarm_hold: repeatTones(2, [0.85, 587], [0.25, 0]),
  alarm_secure: repeatTones(3, [0.38, 880], [0.38, 659]),
  alarm_lockdown: repeatTones(11, [0.12, 1397, 1109], [0.06, 0]),
  alarm_evacuate: repeatTones(3, [0.65, 520, 1320], [0.15, 0]),
  alarm_shelter: repeatTones(2, [0.6, 1046, 494], [0.6, 494, 1046]),
  alarm_assistance: repeatTones(3, [0.14, 784], [0.14, 988], [0.24, 1175], [0.22, 0]),
  chime: [
    [0.3, 1047],
    [0.7, 784],
  ],
};

function synthesizeTone([seconds, startHz, endHz = startHz]: Tone, isChime: boolean): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * time * (startHz + ((endHz - startHz) * time) / (2 * seconds));
    const fade = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    const wave = isChime
      ? 0.5 * Math.sin(phase) * Math.exp(-5 * time)
      : Math.sin(phase) + Math.sin(3 * phase) / 3;
    return Math.round(32_767 * fade * wave);
  });
}

for (const [name, tones] of Object.entries(PATTERNS)) {
  const file = new WaveFile();
  const samples = tones.flatMap((tone) => synthesizeTone(tone, name === 'chime'));
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(`assets/sounds/${name}.wav`, file.toBuffer());
}
