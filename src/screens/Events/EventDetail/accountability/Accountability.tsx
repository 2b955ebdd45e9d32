import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { StudentsView } from '../students/StudentsView';
import { DataAge } from './DataAge';
import { StaffView } from './StaffView';

export function Accountability({ event }: { event: SafetyEvent }): ReactNode {
  const [view, setView] = useState<'staff' | 'students'>('staff');
  return (
    <>
      <SegmentedControl
        label="Staff or students"
        options={{ staff: 'Staff', students: 'Students' }}
        value={view}
        onChange={setView}
      />
      <DataAge event={event} cacheName={view === 'staff' ? 'statuses' : 'eventRollCalls'} />
      {view === 'staff' ? <StaffView event={event} /> : <StudentsView event={event} />}
    </>
  );
}
