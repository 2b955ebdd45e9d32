import type { Mark } from '../../domain/rollCalls/marks';
import type { Tone } from './theme';

export const MARK_TONES = {
  present: 'safe',
  absent: 'link',
  missing: 'danger',
  with_other: 'caution',
} as const satisfies Record<Mark, Tone>;
