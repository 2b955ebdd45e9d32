import type { SafetyEvent } from '../../../domain/events/event';

const STATE_LABELS: Record<SafetyEvent['state'], string> = {
  countdown: 'Not sent',
  active: 'Active',
  cancelled: 'Cancelled',
  ended: 'Ended',
};

export function getStateLabel({ state, cancel_reason }: SafetyEvent): string {
  if (cancel_reason === 'realerted') return 'Alerted again';
  if (cancel_reason === 'already_active') return 'Duplicate';
  return STATE_LABELS[state];
}
