import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { getSchoolScope } from '../../../../domain/accounts/permissions';
import type { SafetyEvent } from '../../../../domain/events/event';
import { formatPeriod } from '../../../../domain/rollCalls/rollCall';
import type { ClassGroup } from '../../../../domain/schools/roster';
import { sortByName } from '../../../../domain/text';
import type { StaffMember } from '../../../api/accounts';
import { fetchSchoolClasses } from '../../../api/district';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectSchoolStaff } from '../../../store/slices/accountabilitySlice';
import { selectEventRollCalls } from '../../../store/slices/studentTallySlice';

export interface ClassAssignment {
  classGroup: ClassGroup;
  /** Undefined when the class has no enabled staff member at this school. */
  assignee: StaffMember | undefined;
  isSelected: boolean;
}

export interface ClassEdit {
  assigneeId?: string;
  isSelected?: boolean;
}

interface ClassAssignments {
  classesQuery: UseQueryResult<ClassGroup[]>;
  /** Empty unless the school's classes meet in more than one period. */
  periods: string[];
  period: string | null;
  setPeriod: (period: string) => void;
  /** The classes of `period` that have no roll call yet; undefined while loading. */
  assignments: ClassAssignment[] | undefined;
  startedCount: number;
  editClass: (classId: string, edit: ClassEdit) => void;
}

/** A class that meets in several periods lists them with commas. */
function listPeriodLabels({ period }: ClassGroup): string[] {
  return period?.split(',').map((name) => formatPeriod(name.trim())) ?? ['No period'];
}

export function useClassAssignments(event: SafetyEvent): ClassAssignments {
  const { backend } = useServices();
  const classesQuery = useQuery({
    queryKey: ['activeClasses', event.school_id],
    queryFn: async () =>
      (await fetchSchoolClasses(backend, getSchoolScope(event))).filter(({ active }) => active),
  });
  const staff = useAppSelector((state) => selectSchoolStaff(state, event));
  const rollCalls = useAppSelector((state) => selectEventRollCalls(state, event)) ?? [];
  const [period, setPeriod] = useState<string | null>(null);
  const [edits, setEdits] = useState<Record<string, ClassEdit>>({});

  const periodLabels = sortByName(
    uniq(classesQuery.data?.flatMap(listPeriodLabels) ?? []),
    (label) => label,
  );
  const periods = periodLabels.length > 1 ? periodLabels : [];
  const startedIds = new Set(rollCalls.map((rollCall) => rollCall.class_id));

  function getAssignment(classGroup: ClassGroup): ClassAssignment {
    const { assigneeId = classGroup.homeroom_staff_id, isSelected = true } =
      edits[classGroup.id] ?? {};
    return { classGroup, assignee: staff?.find(({ id }) => id === assigneeId), isSelected };
  }

  const classGroups = classesQuery.data
    ?.filter(
      (classGroup) => periods.length === 0 || listPeriodLabels(classGroup).includes(period ?? ''),
    )
    .filter((classGroup) => !startedIds.has(classGroup.id));
  return {
    classesQuery,
    periods,
    period,
    setPeriod,
    assignments: staff && classGroups?.map(getAssignment),
    startedCount: startedIds.size,
    editClass: (classId, edit) =>
      setEdits((current) => ({ ...current, [classId]: { ...current[classId], ...edit } })),
  };
}
