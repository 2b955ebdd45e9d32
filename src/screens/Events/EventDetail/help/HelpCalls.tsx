import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { SectionLabel } from '../../../../components/SectionLabel';
import { useAccount } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenCalls } from '../../../../store/slices/helpCallsSlice';
import { HelpCallRow } from './HelpCallRow';

export function OwnHelpCall({ event }: { event: SafetyEvent }): ReactNode {
  const { id } = useAccount();
  const call = useAppSelector((state) => selectOpenCalls(state, event)).find(
    ({ caller_id }) => caller_id === id,
  );
  return call && <HelpCallRow call={call} />;
}

export function OthersHelpCalls({ event }: { event: SafetyEvent }): ReactNode {
  const { id } = useAccount();
  const calls = useAppSelector((state) => selectOpenCalls(state, event)).filter(
    ({ caller_id }) => caller_id !== id,
  );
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
