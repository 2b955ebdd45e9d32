import type { ReactNode } from 'react';
import { formatEventTitle } from '../../../../domain/events/event';
import { formatClassDetails, type RollCall } from '../../../../domain/rollCalls/rollCall';
import { joinDetails } from '../../../../domain/text';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnRollCalls } from '../../../store/slices/rollCallsSlice';
import type { ScreenProps } from '../../navigation/routes';
import { OpenRollCall } from './OpenRollCall';
import { SubmittedRollCall } from './SubmittedRollCall';

export function RollCallFormScreen({ route }: ScreenProps<'RollCallForm'>): ReactNode {
  const { eventId, rollCallId } = route.params;
  const hasRollCallId = ({ id }: RollCall): boolean => id === rollCallId;
  const ownRollCall = useAppSelector((state) => selectOwnRollCalls(state).find(hasRollCallId));
  const schoolRollCall = useAppSelector((state) =>
    state.eventRollCalls.lists[eventId]?.rows.find(hasRollCallId),
  );
  const rollCall =
    ownRollCall ?? (schoolRollCall?.state === 'submitted' ? schoolRollCall : undefined);

  if (!rollCall) {
    return (
      <Screen header={<ScreenHeader title="Roll Call" />}>
        <EmptyState
          icon="clipboard-outline"
          title="This roll call is now assigned to someone else."
        />
      </Screen>
    );
  }
  const subtitle = joinDetails(formatEventTitle(rollCall), formatClassDetails(rollCall));
  return (
    <Screen
      header={<ScreenHeader title={rollCall.class_name} subtitle={subtitle} />}
      eventId={eventId}
    >
      {rollCall.state === 'open' ? (
        <OpenRollCall rollCall={rollCall} />
      ) : (
        <SubmittedRollCall rollCall={rollCall} />
      )}
    </Screen>
  );
}
