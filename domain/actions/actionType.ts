import { z } from 'zod';

export const ACTION_TYPES = [
  'hold',
  'secure',
  'lockdown',
  'evacuate',
  'shelter',
  'assistance',
] as const;
export const actionTypeSchema = z.enum(ACTION_TYPES);
export type ActionType = z.infer<typeof actionTypeSchema>;

export const ACTION_LABELS: Record<ActionType, string> = {
  hold: 'Hold',
  secure: 'Secure',
  lockdown: 'Lockdown',
  evacuate: 'Evacuate',
  shelter: 'Shelter',
  assistance: 'Assistance',
};
