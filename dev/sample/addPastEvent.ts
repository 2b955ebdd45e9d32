import { randomUUID } from 'node:crypto';
import type { Account } from '../../domain/accounts/account';
import { getSchoolScope } from '../../domain/accounts/permissions';
import { eventsCollection, getAllowedOutcomes, type SafetyEvent } from '../../domain/events/event';
import { createHelpCall, helpCallsCollection, type HelpCall } from '../../domain/help/helpCall';
import { messagesCollection, type Message } from '../../domain/messages/message';
import type { EventReport } from '../../domain/reports/eventReport';
import { createRollCall } from '../../domain/rollCalls/createRollCall';
import type { Mark } from '../../domain/rollCalls/marks';
import { rollCallsCollection, type RollCall } from '../../domain/rollCalls/rollCall';
import type { ClassGroup, Student } from '../../domain/schools/roster';
import {
  getEventAccountId,
  staffStatusCollection,
  type StaffStatus,
} from '../../domain/status/staffStatus';
import type { ServerServices } from '../../functions/src/core/services';
import { refreshReport } from '../../functions/src/reports/refreshReport';
import type { DistrictBuilder } from './districtBuilder';

/** What happened in an event. Every time is in seconds since `event.activated_at`. */
export interface EventScript {
  /** Starts the event and its roll calls, takes its calls for help and ends it. */
  administrator: Account;
  event: Partial<SafetyEvent> & { activated_at: number };
  endSeconds: number;
  responses?: { accountId: string; seconds: number }[];
  helpCalls?: {
    accountId: string;
    note: string;
    seconds: number;
    takenSeconds: number;
    closedSeconds: number;
  }[];
  messages?: { accountId: string; body: string; seconds: number }[];
  /** Null `seconds` leave a roll call open. Students beyond the end of `marks` are present. */
  rollCalls?: {
    classGroup: ClassGroup;
    students: Student[];
    seconds: number | null;
    marks?: Mark[];
  }[];
}

const ROLL_CALL_START_SECONDS = 30;

function getScriptTime(script: EventScript, seconds: number): number {
  return script.event.activated_at + Math.round(seconds) * 1000;
}

function buildStatuses(script: EventScript, event: SafetyEvent): StaffStatus[] {
  return (script.responses ?? []).map(({ accountId, seconds }) => ({
    ...getSchoolScope(event),
    id: getEventAccountId(event.id, accountId),
    event_id: event.id,
    account_id: accountId,
    status: 'safe',
    note: null,
    location: null,
    call_id: null,
    client_id: randomUUID(),
    installation_id: randomUUID(),
    revision: 1,
    first_responded_at: getScriptTime(script, seconds),
    updated_at: getScriptTime(script, seconds),
  }));
}

function buildHelpCalls(script: EventScript, event: SafetyEvent): HelpCall[] {
  return (script.helpCalls ?? []).map((call) => ({
    ...createHelpCall(event, {
      id: randomUUID(),
      caller_id: call.accountId,
      source: 'need_help',
      note: call.note,
      location: null,
      created_at: getScriptTime(script, call.seconds),
    }),
    taken_by: script.administrator.id,
    taken_at: getScriptTime(script, call.takenSeconds),
    closed_by: script.administrator.id,
    closed_at: getScriptTime(script, call.closedSeconds),
  }));
}

function buildMessages(script: EventScript, event: SafetyEvent): Message[] {
  return (script.messages ?? []).map(({ accountId, body, seconds }) => {
    const id = randomUUID();
    const fields = { event_id: event.id, sender_id: accountId, body, client_id: id };
    return { ...getSchoolScope(event), ...fields, id, sent_at: getScriptTime(script, seconds) };
  });
}

function buildRollCalls(script: EventScript, event: SafetyEvent): RollCall[] {
  return (script.rollCalls ?? []).map(({ classGroup, students, seconds, marks = [] }) => {
    const rollCall = createRollCall(event, classGroup, students, {
      assigned_to: classGroup.homeroom_staff_id ?? script.administrator.id,
      assigned_by: script.administrator.id,
      assigned_at: getScriptTime(script, ROLL_CALL_START_SECONDS),
      assignment_id: randomUUID(),
    });
    if (seconds === null) return rollCall;
    return {
      ...rollCall,
      state: 'submitted',
      submission_id: randomUUID(),
      submitted_at: getScriptTime(script, seconds),
      is_late: seconds > script.endSeconds,
      marks: Object.fromEntries(
        rollCall.roster.map(({ id }, index) => [
          id,
          { mark: marks[index] ?? 'present', with_whom: null },
        ]),
      ),
    };
  });
}

/** Adds the statuses, calls, messages and roll calls of `script` to `event`. */
export async function addEventRecords(
  district: DistrictBuilder,
  event: SafetyEvent,
  script: EventScript,
): Promise<void> {
  await Promise.all([
    district.addDocuments(staffStatusCollection, buildStatuses(script, event)),
    district.addDocuments(helpCallsCollection, buildHelpCalls(script, event)),
    district.addDocuments(messagesCollection, buildMessages(script, event)),
    district.addDocuments(rollCallsCollection, buildRollCalls(script, event)),
  ]);
}

/** Adds an ended drill, unless `script.event` says otherwise. It writes no report. */
export async function addPastEvent(
  district: DistrictBuilder,
  script: EventScript,
): Promise<SafetyEvent> {
  // A cancelled start is in no open app's banner while its records are being written.
  const event = await district.addEvent(script.administrator, {
    is_drill: true,
    ...script.event,
    state: 'cancelled',
  });
  await addEventRecords(district, event, script);
  // Written last, because a report reads the database as of this commit.
  const endedEvent: SafetyEvent = {
    ...event,
    state: 'ended',
    ended_at: getScriptTime(script, script.endSeconds),
    ended_by: script.administrator.id,
    outcome: event.outcome ?? getAllowedOutcomes(event)[0],
  };
  await district.addDocuments(eventsCollection, [endedEvent]);
  return endedEvent;
}

/** Adds an ended event with the report that the server would have written at its end. */
export async function addReportedEvent(
  services: ServerServices,
  district: DistrictBuilder,
  script: EventScript,
): Promise<EventReport> {
  const { id } = await addPastEvent(district, script);
  return refreshReport(
    { ...services, getTime: () => getScriptTime(script, script.endSeconds) },
    id,
  );
}
