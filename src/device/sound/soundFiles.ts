import assistance from '../../../assets/sounds/alarm_assistance.wav';
import evacuate from '../../../assets/sounds/alarm_evacuate.wav';
import hold from '../../../assets/sounds/alarm_hold.wav';
import lockdown from '../../../assets/sounds/alarm_lockdown.wav';
import secure from '../../../assets/sounds/alarm_secure.wav';
import shelter from '../../../assets/sounds/alarm_shelter.wav';
import chime from '../../../assets/sounds/chime.wav';
import type { SoundName } from '../../../domain/push/pushGateway';

export const SOUND_FILES: Record<SoundName, number> = {
  alarm_hold: hold,
  alarm_secure: secure,
  alarm_lockdown: lockdown,
  alarm_evacuate: evacuate,
  alarm_shelter: shelter,
  alarm_assistance: assistance,
  chime,
};
