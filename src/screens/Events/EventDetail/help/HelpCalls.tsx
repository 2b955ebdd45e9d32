import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { SectionLabel } from '../../../../components/SectionLabel';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenCalls } from '../../../../store/slices/helpCallsSlice';
import { HelpCallRow } from './HelpCallRow';

export function HelpCalls({ event }: { event: SafetyEvent }): ReactNode {
  const calls = useAppSelector((state) => selectOpenCalls(state, event));
  if (calls.length === 0) return null;
  return (
    <>
      <SectionLabel>{`Calls for help (${calls.length})`}</SectionLabel>
      {calls.map((call) => (
        <HelpCallRow key={call.id} call={call} />
      ))}
    </>
  );
}
