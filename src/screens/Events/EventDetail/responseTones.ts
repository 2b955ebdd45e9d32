import type { ResponseState } from '../../../../domain/status/accountability';
import type { Tone } from '../../../config/theme';

export const RESPONSE_TONES = {
  safe: 'safe',
  need_help: 'danger',
  no_response: 'caution',
} as const satisfies Record<ResponseState, Tone>;
