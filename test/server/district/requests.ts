import { randomUUID } from 'node:crypto';

export function createSchoolRequest(overrides = {}) {
  const id = randomUUID();
  return { id, name: `School ${id}`, timezone: 'America/Denver', active: true, ...overrides };
}

export function createAccountRequest(school, overrides = {}) {
  const id = randomUUID();
  return {
    id,
    email: `${id}@school.example`,
    display_name: 'Nora Quist',
    role: 'staff',
    school_id: school.id,
    room: null,
    is_responder: false,
    enabled: true,
    ...overrides,
  };
}

export function createClassRequest(school, overrides = {}) {
  const blankFields = { homeroom_staff_id: null, period: null, room: null };
  return {
    id: randomUUID(),
    school_id: school.id,
    name: 'Art',
    active: true,
    ...blankFields,
    ...overrides,
  };
}

export function createStudentRequest(classGroup, overrides = {}) {
  return {
    id: randomUUID(),
    school_id: classGroup.school_id,
    class_ids: [classGroup.id],
    first_name: 'Zoë',
    last_name: 'Abara',
    grade: null,
    active: true,
    ...overrides,
  };
}
