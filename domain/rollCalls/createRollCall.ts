import type { SafetyEvent } from '../events/event';
import type { ClassGroup } from '../schools/roster';
import { getRollCallId, type RollCall } from './rollCall';
import { buildRoster, type ClassMember } from './rosterStudent';

type Assignment = Pick<RollCall, 'assigned_to' | 'assigned_by' | 'assigned_at' | 'assignment_id'>;

export function createRollCall(
  event: SafetyEvent,
  classGroup: ClassGroup,
  activeStudents: readonly ClassMember[],
  assignment: Assignment,
): RollCall {
  return {
    ...assignment,
    id: getRollCallId(event.id, classGroup.id),
    district_id: event.district_id,
    school_id: event.school_id,
    event_id: event.id,
    type: event.type,
    is_drill: event.is_drill,
    class_id: classGroup.id,
    class_name: classGroup.name,
    period: classGroup.period,
    room: classGroup.room,
    roster: buildRoster(activeStudents, classGroup.id),
    removed_students: [],
    previous_assignee_ids: [],
    created_by: assignment.assigned_by,
    created_at: assignment.assigned_at,
    state: 'open',
    submission_id: null,
    submitted_at: null,
    is_late: false,
    marks: {},
    refused_marks: {},
  };
}
