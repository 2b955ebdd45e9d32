import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../../domain/events/event';
import { Button } from '../../../../components/Button';
import { useAppSelector } from '../../../../store/hooks';
import { selectEvent } from '../../../../store/slices/openEventsSlice';

function EventLink({ prefix, eventId }: { prefix: string; eventId: string }): ReactNode {
  const navigation = useNavigation();
  const linkedEvent = useAppSelector((state) => selectEvent(state, eventId));
  return (
    <Button
      label={`${prefix} ${linkedEvent ? formatEventTitle(linkedEvent) : 'another action'}`}
      icon="swap-horizontal"
      variant="outline"
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
}

export function LinkedEvents({ event }: { event: SafetyEvent }): ReactNode {
  const [previousId] = event.changed_from_ids;
  return (
    <>
      {previousId !== undefined && <EventLink prefix="Changed from" eventId={previousId} />}
      {event.changed_to_id !== null && (
        <EventLink prefix="Changed to" eventId={event.changed_to_id} />
      )}
    </>
  );
}
