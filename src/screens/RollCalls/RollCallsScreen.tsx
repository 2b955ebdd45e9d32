import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { RollCall } from '../../../domain/rollCalls/rollCall';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListSection } from '../../components/ListSection';
import { EmptyState, LoadingState } from '../../components/ListStates';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store/hooks';
import { selectAssignedRollCalls, selectOwnRollCalls } from '../../store/slices/rollCallsSlice';
import { RollCallRow } from './RollCallRow';
import { StartRollCallMenu } from './StartRollCallMenu';

function renderRow(rollCall: RollCall): ReactNode {
  return <RollCallRow key={rollCall.id} rollCall={rollCall} />;
}

export function RollCallsScreen(): ReactNode {
  const hasSchool = useAccount().school_id !== null;
  const isLoading = useAppSelector(selectAssignedRollCalls) === undefined && hasSchool;
  const rollCalls = useAppSelector(selectOwnRollCalls);
  const [open, submitted] = partition(rollCalls, ({ state }) => state === 'open');
  return (
    <Screen header={<ScreenHeader title="Roll Calls" subtitle="Assigned to you" />}>
      <ScreenScroll>
        <StartRollCallMenu />
        <ListSection title="Open" items={open} renderItem={renderRow} />
        <ListSection title="Submitted" items={submitted} renderItem={renderRow} />
        {isLoading && <LoadingState />}
        {!isLoading && rollCalls.length === 0 && (
          <EmptyState
            icon="clipboard-outline"
            title="No roll calls assigned to you."
            message="A school administrator starts them during an event."
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
