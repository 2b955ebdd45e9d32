import { createCountdownEvent, startRequestSchema } from '../../../domain/events/countdown';

export function buildEvent(overrides = {}) {
  const request = startRequestSchema.parse({
    event_id: 'event',
    school_id: 'school',
    type: 'hold',
    is_drill: false,
  });
  const origin = {
    district_id: 'district',
    started_by: 'starter',
    created_at: 0,
    procedure_text: '',
    changed_from_ids: [],
  };
  return {
    ...createCountdownEvent(request, origin),
    state: 'active',
    last_alarm_at: 0,
    ...overrides,
  };
}
