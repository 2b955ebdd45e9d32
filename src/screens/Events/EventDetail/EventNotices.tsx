import { useState, type ReactNode } from 'react';
import { formatEventTitle, type SafetyEvent } from '../../../../domain/events/event';
import { getReminderKey } from '../../../../domain/notifications/reminder';
import { describeEnding } from '../../../../domain/notifications/wording';
import { AlreadyActiveCallout } from '../../../components/AlreadyActiveCallout';
import { Callout } from '../../../components/Callout';
import { useAccount } from '../../../hooks/useAccount';
import { useServerTime } from '../../../hooks/useClock';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveEvents } from '../../../store/slices/eventsSlice';
import type { StackRoutes } from '../../navigation/routes';
import { SendOwnCallButton } from './help/SendOwnCallButton';

interface Props {
  event: SafetyEvent;
  arrival: StackRoutes['EventDetail'];
}

export function EventNotices({ event, arrival }: Props): ReactNode {
  const account = useAccount();
  const activeEvents = useAppSelector(selectActiveEvents);
  const now = useServerTime(30_000);
  const isAdmin = account.role !== 'staff';
  // Kept from the first arrival, because a tap on a notification replaces the route's parameters.
  const [{ duplicateStart, wasCancelTooLate }] = useState(arrival);
  const [hasUnsentCall, setHasUnsentCall] = useState(
    event.type === 'assistance' && Boolean(duplicateStart),
  );

  if (event.state === 'ended' && hasUnsentCall) {
    return (
      <Callout
        tone="danger"
        title="Your own call was not sent"
        message="The other Assistance has ended. Go back and start Assistance again."
      />
    );
  }
  if (event.state === 'ended') {
    const title = `This ${formatEventTitle(event)} has ended`;
    return <Callout tone="link" title={title} message={describeEnding(event, activeEvents)} />;
  }
  if (event.cancel_reason === 'realerted') {
    return <Callout tone="link" title="This start alerted everyone to the active event again" />;
  }
  if (event.state !== 'active') return <Callout tone="link" title="This start alerted nobody" />;
  return (
    <>
      {duplicateStart && (
        <AlreadyActiveCallout event={event}>
          {hasUnsentCall && (
            <SendOwnCallButton
              event={event}
              details={duplicateStart}
              onQueue={() => setHasUnsentCall(false)}
            />
          )}
        </AlreadyActiveCallout>
      )}
      {wasCancelTooLate && event.mistake_flagged_at === null && (
        <Callout
          tone="caution"
          title="The alert had already gone out"
          message="If it was a mistake, tap More and then Started by mistake."
        />
      )}
      {/* Other staff are not shown the flag, so that nobody leaves cover before it is confirmed. */}
      {event.mistake_flagged_at !== null && (isAdmin || event.last_alarm_by === account.id) && (
        <Callout
          tone="caution"
          title="Flagged as started by mistake"
          message="It stays active until an administrator ends it."
        />
      )}
      {isAdmin && getReminderKey(event, now) !== null && (
        <Callout tone="caution" title="Open for over an hour. If it is over, end it." />
      )}
    </>
  );
}
