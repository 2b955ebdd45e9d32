import { uniq } from 'es-toolkit';
import type { DateRange, Term } from '../../../../domain/rosterImport/preview';
import { getEnd, getStart, UNDATED } from '../read/dateRanges';
import type { Roster, SourceClass } from '../read/roster';

/**
 * The terms that run on `today`. In a break that includes the next term, and in an export of a past
 * year the last one. Several terms without any dates give no answer, so the person must choose.
 */
export function findCurrentTerms(terms: Term[], today: string): Term[] {
  const endDays = terms.flatMap(({ dates }) => dates.end ?? []).sort();
  const nextEnd = endDays.find((day) => day >= today) ?? endDays.at(-1);
  if (nextEnd === undefined) return terms.length === 1 ? terms : [];
  return terms.filter(
    ({ dates }) =>
      getEnd(dates) >= nextEnd && (getStart(dates) < nextEnd || getStart(dates) === today),
  );
}

/** False for an enrolment outside `term`, or one that is not in effect while `term` runs. */
function isEnrolledInTerm(dates: DateRange, term: DateRange, today: string): boolean {
  const hasTermEnded = getEnd(term) < today;
  if (!hasTermEnded && getEnd(dates) < today) return false;
  const isTermRunning = getStart(term) <= today && !hasTermEnded;
  if (isTermRunning && getStart(dates) > today) return false;
  // OneRoster's end dates are exclusive, so ranges that only touch do not overlap.
  return getEnd(dates) > getStart(term) && getStart(dates) < getEnd(term);
}

function findEarliestEnrolmentStart({ students }: Roster): string | null {
  const startDays = students.flatMap(({ enrolments }) =>
    enrolments.map(({ dates }) => getStart(dates)),
  );
  return uniq(startDays).sort()[0] ?? null;
}

/** Drops the classes, teachers and enrolments outside `terms`. Every student is kept. */
export function restrictToTerms(roster: Roster, terms: Term[], today: string): Roster {
  const datesByTermId = new Map(terms.map(({ id, dates }) => [id, dates]));
  const selected = new Map<SourceClass, { sourceClass: SourceClass; ranges: DateRange[] }>();
  // A term without a start date starts with the first enrolment.
  const defaultStart = findEarliestEnrolmentStart(roster);
  const isInAnyRange = (dates: DateRange, ranges: DateRange[]): boolean =>
    ranges.some((range) => isEnrolledInTerm(dates, range, today));

  for (const original of roster.classes) {
    const termDates =
      original.termIds.length === 0
        ? [UNDATED]
        : original.termIds.flatMap((id) => datesByTermId.get(id) ?? []);
    if (termDates.length === 0) continue;
    const ranges = termDates.map(({ start, end }) => ({ start: start ?? defaultStart, end }));
    const teachers = original.teachers.filter(({ dates }) => isInAnyRange(dates, ranges));
    selected.set(original, { sourceClass: { ...original, teachers }, ranges });
  }

  const students = roster.students.map((student) => ({
    ...student,
    enrolments: student.enrolments.flatMap(({ sourceClass, dates }) => {
      const match = selected.get(sourceClass);
      if (!match || !isInAnyRange(dates, match.ranges)) return [];
      return { sourceClass: match.sourceClass, dates };
    }),
  }));
  const classes = [...selected.values()].map(({ sourceClass }) => sourceClass);
  return { ...roster, classes, students };
}
