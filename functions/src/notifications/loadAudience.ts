import { uniqBy } from 'es-toolkit';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { helpCallsCollection } from '../../../domain/help/helpCall';
import { devicesCollection, type Device } from '../../../domain/push/device';
import { schoolsCollection } from '../../../domain/schools/school';
import type { Database } from '../core/database';

export interface Audience {
  /** The devices of the school and of the district's administrators. */
  devices: Device[];
  callerIds: string[];
  schoolName: string;
  /** Every active event in the district. */
  activeEvents: SafetyEvent[];
}

/** Reads all that a notification about `event` depends on, in a fixed number of concurrent queries. */
export async function loadAudience(db: Database, event: SafetyEvent): Promise<Audience> {
  const { district_id, school_id } = event;
  const [schoolDevices, districtDevices, school, activeEvents, helpCalls] = await Promise.all([
    db.find(devicesCollection, { school_id }),
    db.find(devicesCollection, { district_id, role: 'district_admin' }),
    db.get(schoolsCollection, school_id),
    db.find(eventsCollection, { district_id, state: 'active' }),
    event.audience === 'team' ? db.find(helpCallsCollection, { event_id: event.id }) : [],
  ]);
  return {
    devices: uniqBy([...schoolDevices, ...districtDevices], (device) => device.id),
    callerIds: helpCalls.map((call) => call.caller_id),
    schoolName: school?.name ?? 'your school',
    activeEvents,
  };
}
