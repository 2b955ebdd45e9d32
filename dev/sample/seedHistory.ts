import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { accountsCollection, type Account } from '../../domain/accounts/account';
import { EMPTY_DETAILS } from '../../domain/events/eventDetails';
import { EMPTY_REVIEW } from '../../domain/reports/eventReport';
import { getLocalDate } from '../../domain/reports/localTime';
import { getSchoolYear } from '../../domain/reports/schoolYear';
import {
  classGroupsCollection,
  studentsCollection,
  type ClassGroup,
  type Student,
} from '../../domain/schools/roster';
import { schoolsCollection, type School } from '../../domain/schools/school';
import type { ServerServices } from '../../functions/src/core/services';
import { saveManualDrill, saveTargets } from '../../functions/src/reports/editDrillLog';
import { saveReview, signReport } from '../../functions/src/reports/reviewReport';
import { addReportedEvent, type EventScript } from './addPastEvent';
import type { DistrictBuilder } from './districtBuilder';
import { SAMPLE_TARGETS, SAMPLE_TERM, SPARSE_SAMPLE_TERM, type SampleEvent } from './sampleTerm';

const DAY_MS = 24 * 60 * 60_000;
const TERM_MS = 120 * DAY_MS;

interface SchoolPeople {
  principal: Account;
  staff: Account[];
  classGroups: ClassGroup[];
  students: Student[];
}

/** A weekday morning in the last 120 days, or since July 1 if the school year is younger. */
function getEventTime(school: School, eventIndex: number, now: number): number {
  const schoolYear = getSchoolYear(getLocalDate(now, school.timezone));
  const termMs = Math.max(0, Math.min(TERM_MS, now - Date.parse(`${schoolYear}-07-05`)));
  const date = new Date(now - DAY_MS - termMs * (1 - eventIndex / (SAMPLE_TERM.length - 1)));
  while ([0, 6].includes(date.getUTCDay())) date.setUTCDate(date.getUTCDate() - 1);
  return date.setUTCHours(15, 5 + eventIndex * 17, 0, 0);
}

function buildScript(people: SchoolPeople, sample: SampleEvent, startTime: number): EventScript {
  const { principal, staff, classGroups, students } = people;
  const { type, reason = null, isReal, countSeconds, hasLateRollCall, helpNote } = sample;
  const responses = staff.map(({ id }, index) => ({
    accountId: id,
    seconds: 7 + countSeconds * 0.55 * ((index + 1) / staff.length) ** 2,
  }));
  const helpResponse = responses.findLast(({ accountId }) => accountId !== principal.id);
  return {
    administrator: principal,
    event: {
      type,
      is_drill: !isReal,
      details: { ...EMPTY_DETAILS, reason },
      activated_at: startTime,
    },
    endSeconds: hasLateRollCall ? countSeconds - 15 : countSeconds + 45,
    responses,
    helpCalls:
      helpNote && helpResponse
        ? [
            {
              ...helpResponse,
              note: helpNote,
              takenSeconds: helpResponse.seconds + 12,
              closedSeconds: countSeconds - 9,
            },
          ]
        : [],
    messages: [
      {
        accountId: principal.id,
        body: 'Roll calls are out. Please count your class.',
        seconds: 35,
      },
    ],
    rollCalls: classGroups.map((classGroup, index) => ({
      classGroup,
      students,
      seconds: countSeconds * (0.35 + (0.65 * (index + 1)) / classGroups.length),
      marks: index % 3 === 0 ? ['absent'] : [],
    })),
  };
}

async function seedSchoolHistory(
  services: ServerServices,
  district: DistrictBuilder,
  school: School,
  samples: SampleEvent[],
): Promise<void> {
  const { db } = services;
  const now = services.getTime();
  const [staff, classGroups, students] = await Promise.all([
    db.find(accountsCollection, { school_id: school.id }),
    db.find(classGroupsCollection, { school_id: school.id }),
    db.find(studentsCollection, { school_id: school.id }),
  ]);
  const principal = staff.find((account) => account.role === 'school_admin');
  if (!principal) throw new Error(`Sample school "${school.name}" has no school_admin account.`);
  const people = { principal, staff, classGroups, students };
  const context = { ...services, caller: principal };

  async function seedEvent(sample: SampleEvent, index: number): Promise<void> {
    const startTime = getEventTime(school, index, now);
    const script = buildScript(people, sample, startTime);
    const {
      id: event_id,
      review,
      revision,
      ended_at,
    } = await addReportedEvent(services, district, script);
    if (!sample.notes) return;
    await saveReview(context, {
      event_id,
      review: { ...review, ...sample.notes },
      previous_review: review,
    });
    await signReport(
      { ...context, getTime: () => ended_at + DAY_MS / 8 },
      { event_id, revision: revision + 1 },
    );
  }

  await Promise.all(samples.map(seedEvent));
  const local_date = getLocalDate(getEventTime(school, 0.5, now), school.timezone);
  await saveTargets(context, { school_year: getSchoolYear(local_date), targets: SAMPLE_TARGETS });
  await saveManualDrill(context, {
    ...EMPTY_REVIEW,
    drill_id: randomUUID(),
    school_id: school.id,
    type: 'shelter',
    reason: 'Tornado',
    local_date,
    local_time: '13:30',
    duration_minutes: 9,
    staff_count: staff.length,
    student_count: students.length - 4,
    conditions: 'Held with the county siren test.',
  });
}

/** Gives the first school a whole term of events, and leaves the others behind their targets. */
export async function seedHistory(
  services: ServerServices,
  district: DistrictBuilder,
): Promise<void> {
  const schools = await services.db.find(schoolsCollection, { district_id: district.id });
  await Promise.all(
    sortBy(schools, ['name']).map((school, index) =>
      seedSchoolHistory(services, district, school, index === 0 ? SAMPLE_TERM : SPARSE_SAMPLE_TERM),
    ),
  );
}
