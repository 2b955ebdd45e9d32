import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import type { StudentState } from '../../../../../domain/rollCalls/studentTally';
import { formatShare, sortByName } from '../../../../../domain/text';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { CounterRow } from '../../../../components/CounterRow';
import { ListSection } from '../../../../components/ListSection';
import { EmptyState, LoadingState } from '../../../../components/ListStates';
import { ProgressBar } from '../../../../components/ProgressBar';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectEventRollCalls,
  selectIsCountingStudents,
  selectSightings,
  selectStudentTally,
} from '../../../../store/slices/studentTallySlice';
import { ClassRow } from './ClassRow';
import { SightingRow } from './SightingRow';
import { StudentRow } from './StudentRow';

export function StudentsView({ event }: { event: SafetyEvent }): ReactNode {
  const tally = useAppSelector((state) => selectStudentTally(state, event));
  const rollCalls = useAppSelector((state) => selectEventRollCalls(state, event));
  const sightings = useAppSelector((state) => selectSightings(state, event));
  const isCounting = useAppSelector((state) => selectIsCountingStudents(state, event));

  if (rollCalls && !isCounting) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No roll call was started"
        message="Students are counted here once a school administrator starts one."
      />
    );
  }
  if (!tally || !rollCalls || !sightings) return <LoadingState />;
  const { entries, accountedCount, totalCount } = tally;

  const renderStudents = (title: string, state: StudentState): ReactNode => (
    <ListSection
      title={title}
      items={sortByName(entries[state], ({ student }) => student.last_name)}
      renderItem={(entry) => <StudentRow key={entry.student.id} event={event} entry={entry} />}
    />
  );
  const renderClasses = (title: string, state: 'open' | 'submitted'): ReactNode => (
    <ListSection
      title={title}
      items={sortByName(
        rollCalls.filter((rollCall) => rollCall.state === state),
        (rollCall) => rollCall.class_name,
      )}
      renderItem={(rollCall) => <ClassRow key={rollCall.id} event={event} rollCall={rollCall} />}
    />
  );
  const renderSightings = (title: string, isMatched: boolean): ReactNode => (
    <ListSection
      title={title}
      items={sightings.filter(
        (item) => !item.is_withdrawn && (item.student_id !== null) === isMatched,
      )}
      renderItem={(sighting) => <SightingRow key={sighting.id} event={event} sighting={sighting} />}
    />
  );

  return (
    <>
      <Card>
        <AppText variant="title" isCentered>
          {formatShare(accountedCount, totalCount)} accounted for
        </AppText>
        <ProgressBar value={accountedCount} max={totalCount} tone="safe" />
      </Card>
      <CounterRow
        counters={[
          { label: 'Missing', tone: 'danger', count: entries.missing.length },
          { label: 'Unconfirmed', tone: 'caution', count: entries.unconfirmed.length },
          {
            label: 'Not counted',
            tone: 'link',
            count: entries.waiting.length + entries.no_roll_call.length,
          },
        ]}
      />
      {renderStudents('Missing', 'missing')}
      {renderSightings('Typed names to match', false)}
      {renderStudents('With another adult, not confirmed', 'unconfirmed')}
      {renderClasses('Classes that have not answered', 'open')}
      {renderStudents('Found', 'found')}
      {renderStudents('On no roll call', 'no_roll_call')}
      {renderSightings('Reported as seen', true)}
      {renderClasses('Submitted', 'submitted')}
    </>
  );
}
