import { randomBytes } from 'node:crypto';
import { planPushes } from '../../../domain/notifications/pushPlan';
import { buildEvent } from '../../unit/support/builders';

export function buildDevice(platform, overrides = {}) {
  const token = randomBytes(32).toString('hex');
  return {
    id: `principal_${token}`,
    account_id: 'principal',
    district_id: 'district',
    school_id: 'school',
    role: 'school_admin',
    is_responder: false,
    push_token: token,
    platform,
    app_version: '1.0.0',
    alerts_allowed: true,
    critical_allowed: true,
    updated_at: Date.now(),
    ...overrides,
  };
}

/** The payload that the server plans for a school administrator. */
function buildPayload(kind, eventOverrides) {
  const event = buildEvent(eventOverrides);
  const [push] = planPushes({ kind, event, actorId: null }, [buildDevice('ios')], {
    notificationId: `${kind}_${event.id}`,
    schoolName: 'Cedar Ridge',
    activeEvents: [event],
  });
  return push.payload;
}

export const PAYLOADS = {
  realEvent: buildPayload('start', { type: 'lockdown' }),
  drill: buildPayload('start', { type: 'evacuate', is_drill: true }),
  message: buildPayload('message', { type: 'hold' }),
  lockdownHelpCall: buildPayload('need_help', { type: 'lockdown' }),
  lockdownMessage: buildPayload('message', { type: 'lockdown' }),
};
