import {
  formatEventTitle,
  isRealLockdown,
  mayEndWhileHiding,
  type SafetyEvent,
} from '../events/event';
import { formatEventDetails, REASON_OPTIONS } from '../events/eventDetails';
import { sortEventsByPriority } from '../events/eventPriority';
import type { NoticeKind } from '../push/pushGateway';

interface NoticeText {
  title: string;
  body: string;
}

function getOtherSchoolEvents(
  event: SafetyEvent,
  activeEvents: readonly SafetyEvent[],
): SafetyEvent[] {
  return activeEvents.filter(
    ({ id, school_id }) => school_id === event.school_id && id !== event.id,
  );
}

function describeStart(event: SafetyEvent, activeEvents: readonly SafetyEvent[]): string {
  const schoolEvents = [event, ...getOtherSchoolEvents(event, activeEvents)];
  // Anyone can read a lock screen: a typed reason may name a student, and a room someone hiding.
  const reason =
    REASON_OPTIONS[event.type].find((option) => option === event.details.reason) ?? null;
  const details = schoolEvents.some(isRealLockdown)
    ? ''
    : formatEventDetails({ ...event.details, reason });
  const instruction = event.is_drill ? 'This is a DRILL.' : 'This is not a drill.';
  return details ? `${details}. ${instruction}` : `${instruction} Open for the procedure.`;
}

/** Says what an ending means, naming every event of the school that is still active. */
export function describeEnding(event: SafetyEvent, activeEvents: readonly SafetyEvent[]): string {
  const stillActive = sortEventsByPriority(getOtherSchoolEvents(event, activeEvents));
  const sentences = [
    stillActive.length > 0 && `Still active: ${stillActive.map(formatEventTitle).join(', ')}.`,
    event.outcome === 'false_alarm' && `The ${formatEventTitle(event)} was a false alarm.`,
    mayEndWhileHiding(event) && 'Doors are opened in person.',
  ].filter(Boolean);
  return sentences.join(' ') || 'No other action is active.';
}

/** The text of a push. It never holds a person's name, a note or a message. */
export function getNoticeText(
  kind: NoticeKind,
  event: SafetyEvent,
  schoolName: string,
  activeEvents: readonly SafetyEvent[],
): NoticeText {
  const title = formatEventTitle(event);
  switch (kind) {
    case 'start':
      return { title: `${title} at ${schoolName}`, body: describeStart(event, activeEvents) };
    case 'need_help':
      return { title: `${title}: someone needs help`, body: `Open to see who, at ${schoolName}.` };
    case 'now_safe':
      return { title: `${title}: status changed`, body: 'Someone who needed help is now safe.' };
    case 'message':
      return { title: `${title}: new messages`, body: 'Open the conversation to read them.' };
    case 'roll_call':
      return { title: `${title}: take roll`, body: 'A roll call is assigned to you.' };
    case 'still_open':
      return { title: `${title} is still open`, body: 'If it is over, open it and end it.' };
    case 'mistake':
      return {
        title: `${title} may be a mistake`,
        body: 'The person who started it flagged it. It stays active until you end it.',
      };
    case 'end':
      return {
        title: `${title} ended at ${schoolName}`,
        body: describeEnding(event, activeEvents),
      };
  }
}
