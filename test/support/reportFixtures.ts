import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { EMPTY_REVIEW } from '../../domain/reports/eventReport';
import { createOverrides } from './testSchool';

/** A class with its students, in the shape of an event script's roll call. */
export async function addRoster(district, school, studentCount, classOverrides = {}) {
  const classGroup = await district.addClass(school, classOverrides);
  const students = await district.addStudents(classGroup, createOverrides(studentCount));
  return { classGroup, students };
}

/** Roll calls for `classCount` new classes, which arrive 3 s apart from 1:00. */
export function addRollCallScripts(district, school, teachers, classCount, classSize) {
  return Promise.all(
    range(classCount).map(async (index) => {
      const overrides = {
        name: `Homeroom ${index + 1}`,
        homeroom_staff_id: teachers[index % teachers.length].id,
      };
      const roster = await addRoster(district, school, classSize, overrides);
      return { ...roster, seconds: 60 + index * 3, marks: ['absent'] };
    }),
  );
}

export function createManualDrillRequest(school, overrides = {}) {
  return {
    ...EMPTY_REVIEW,
    drill_id: randomUUID(),
    school_id: school.id,
    type: 'evacuate',
    local_date: '2025-10-06',
    local_time: '09:30',
    duration_minutes: 8,
    staff_count: 20,
    student_count: 300,
    ...overrides,
  };
}
