import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../domain/events/event';
import { rollCallsCallable } from '../../../../domain/rollCalls/rollCallsCallable';
import { formatCount } from '../../../../domain/text';
import { Button } from '../../../components/Button';
import { Callout, ErrorCallout } from '../../../components/Callout';
import { Chip, ChipRow } from '../../../components/Chip';
import { EventGate } from '../../../components/EventGate';
import { Screen, ScreenFooter, ScreenScroll } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ListSection } from '../../../components/ListSection';
import { EmptyState, ErrorState, LoadingState } from '../../../components/ListStates';
import { useCallable } from '../../../hooks/useCallable';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { AssignmentRow } from './AssignmentRow';
import { useClassAssignments, type ClassAssignment } from './useClassAssignments';

function StartRollCall({ event }: { event: SafetyEvent }): ReactNode {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { classesQuery, periods, period, setPeriod, assignments, startedCount, editClass } =
    useClassAssignments(event);
  const starting = useCallable(rollCallsCallable, 'start');
  const [assigned, unassigned] = partition(
    assignments ?? [],
    ({ assignee }) => assignee !== undefined,
  );
  const selected = assigned.flatMap(({ classGroup, assignee, isSelected }) =>
    assignee && isSelected ? [{ class_id: classGroup.id, assigned_to: assignee.id }] : [],
  );

  function renderRow(assignment: ClassAssignment): ReactNode {
    return (
      <AssignmentRow
        key={assignment.classGroup.id}
        event={event}
        assignment={assignment}
        onEdit={editClass}
      />
    );
  }

  function setAllSelected(isSelected: boolean): void {
    for (const { classGroup } of assigned) editClass(classGroup.id, { isSelected });
  }

  function startSelected(): void {
    const request = { request_id: createId(), event_id: event.id, assignments: selected };
    starting.mutate(request, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      header={<ScreenHeader title="Start Roll Call" subtitle={formatEventTitle(event)} />}
      eventId={event.id}
    >
      <ScreenScroll>
        {classesQuery.isError && (
          <ErrorState error={classesQuery.error} onRetry={classesQuery.refetch} />
        )}
        {!assignments && !classesQuery.isError && <LoadingState />}
        {classesQuery.data?.length === 0 && (
          <EmptyState
            icon="school-outline"
            title="This school has no classes"
            message="A district administrator can add them."
          />
        )}
        {startedCount > 0 && (
          <Callout
            tone="link"
            title={`${formatCount(startedCount, 'class already has', 'classes already have')} a roll call.`}
          />
        )}
        {periods.length > 0 && (
          <ChipRow label="Period">
            {periods.map((label) => (
              <Chip
                key={label}
                label={label}
                isSelected={label === period}
                onPress={() => setPeriod(label)}
              />
            ))}
          </ChipRow>
        )}
        {periods.length > 0 && period === null && (
          <EmptyState icon="time-outline" title="Which period is it now?" />
        )}
        <ListSection title="Nobody to take roll" items={unassigned} renderItem={renderRow} />
        {assigned.length > 1 && (
          <ChipRow label="Selection">
            <Chip label="Select all" onPress={() => setAllSelected(true)} />
            <Chip label="Select none" onPress={() => setAllSelected(false)} />
          </ChipRow>
        )}
        <ListSection title="Classes" items={assigned} renderItem={renderRow} />
      </ScreenScroll>
      <ScreenFooter>
        <ErrorCallout error={starting.error} />
        <Button
          label={`Start ${formatCount(selected.length, 'roll call')}`}
          disabled={selected.length === 0}
          isLoading={starting.isPending}
          onPress={startSelected}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function StartRollCallScreen({ route }: ScreenProps<'StartRollCall'>): ReactNode {
  return (
    <EventGate
      eventId={route.params.eventId}
      renderScreen={(event) => <StartRollCall event={event} />}
    />
  );
}
