import type { ActionType } from '../../domain/actions/actionType';
import type { IconName } from '../components/Icon';

export const ACTION_ICONS: Record<ActionType, IconName> = {
  hold: 'pause',
  secure: 'shield-half',
  lockdown: 'eye-off',
  evacuate: 'exit',
  shelter: 'thunderstorm',
  assistance: 'medkit',
};

export const ACTION_CAPTIONS: Record<ActionType, string> = {
  hold: 'Keep halls empty',
  secure: 'Danger outside',
  lockdown: 'Danger inside',
  evacuate: 'Leave the building',
  shelter: 'Weather or hazard',
  assistance: 'Help is needed',
};
