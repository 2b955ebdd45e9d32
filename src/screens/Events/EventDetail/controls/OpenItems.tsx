import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import type { HelpCall } from '../../../../../domain/help/helpCall';
import { formatStudentName } from '../../../../../domain/schools/roster';
import { formatCount, joinDetails } from '../../../../../domain/text';
import { AppText } from '../../../../components/AppText';
import { Callout } from '../../../../components/Callout';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useAppSelector } from '../../../../store/hooks';
import { selectOpenCalls } from '../../../../store/slices/helpCallsSlice';
import {
  selectEventRollCalls,
  selectStudentTally,
} from '../../../../store/slices/studentTallySlice';

const MAX_NAME_COUNT = 8;

function formatNames(names: string[]): string {
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return (
    names.slice(0, MAX_NAME_COUNT).join(', ') + (hiddenCount > 0 ? ` and ${hiddenCount} more` : '')
  );
}

function CallerLine({ call }: { call: HelpCall }): ReactNode {
  return <AppText>{joinDetails(useStaffName(call.caller_id), call.location)}</AppText>;
}

/** What an administrator should know before ending `event`. */
export function OpenItems({ event }: { event: SafetyEvent }): ReactNode {
  const calls = useAppSelector((state) => selectOpenCalls(state, event));
  const hasLoadedCalls = useAppSelector((state) => event.id in state.helpCalls.lists);
  const rollCalls = useAppSelector((state) => selectEventRollCalls(state, event));
  const tally = useAppSelector((state) => selectStudentTally(state, event));
  const isLoading = !hasLoadedCalls || !rollCalls || (rollCalls.length > 0 && !tally);
  const missingNames =
    tally?.entries.missing.map(({ student }) => formatStudentName(student)) ?? [];
  const classNames =
    rollCalls?.filter(({ state }) => state === 'open').map(({ class_name }) => class_name) ?? [];

  return (
    <>
      {isLoading && (
        <Callout tone="caution" title="Still checking for open calls and missing students…" />
      )}
      {calls.length > 0 && (
        <Callout tone="danger" title={`${formatCount(calls.length, 'open call')} for help`}>
          {calls.map((call) => (
            <CallerLine key={call.id} call={call} />
          ))}
        </Callout>
      )}
      {missingNames.length > 0 && (
        <Callout
          tone="danger"
          title={formatCount(missingNames.length, 'missing student')}
          message={formatNames(missingNames)}
        />
      )}
      {classNames.length > 0 && (
        <Callout
          tone="caution"
          title={formatCount(classNames.length, 'open roll call')}
          message={formatNames(classNames)}
        />
      )}
    </>
  );
}
