import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { formatEventDetails, type EventDetails } from '../../../../../domain/events/eventDetails';
import { getCallDetails } from '../../../../../domain/help/helpCall';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { useAppDispatch } from '../../../../store/hooks';
import { chooseStatus } from '../../../../store/slices/statusSlice';

interface Props {
  event: SafetyEvent;
  /** What the person chose for their own Assistance, which found one already active. */
  details: EventDetails;
  onQueue: () => void;
}

export function SendOwnCallButton({ event, details, onQueue }: Props): ReactNode {
  const dispatch = useAppDispatch();

  function queueCall(): void {
    onQueue();
    void dispatch(
      chooseStatus(event, {
        status: 'need_help',
        ...getCallDetails(details),
      }),
    );
  }

  const summary = formatEventDetails(details);
  return (
    <>
      <AppText variant="strong">
        Your own call{summary && ` (${summary})`} has not been sent.
      </AppText>
      <Button label="Send my call" variant="danger" isLarge onPress={queueCall} />
    </>
  );
}
