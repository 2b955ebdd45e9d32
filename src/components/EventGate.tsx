import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../domain/events/event';
import { useEvent } from '../hooks/useEvent';
import { Screen } from './layout/Screen';
import { ScreenHeader } from './layout/ScreenHeader';
import { EmptyState, LoadingState } from './ListStates';

interface Props {
  eventId: string;
  renderScreen: (event: SafetyEvent) => ReactNode;
}

/** Renders a screen about an event once the event has loaded. */
export function EventGate({ eventId, renderScreen }: Props): ReactNode {
  const event = useEvent(eventId);
  if (event) return renderScreen(event);
  return (
    <Screen header={<ScreenHeader title="Event" />}>
      {event === null ? (
        <EmptyState
          icon="lock-closed-outline"
          title="This event is not available"
          message="It may belong to another school."
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
