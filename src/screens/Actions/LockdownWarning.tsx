import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SafetyEvent } from '../../../domain/events/event';
import type { EventDetails } from '../../../domain/events/eventDetails';
import { getCallDetails } from '../../../domain/help/helpCall';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useAppDispatch } from '../../store/hooks';
import { chooseStatus } from '../../store/slices/statusSlice';

interface Props {
  lockdown: SafetyEvent;
  details: EventDetails;
}

/** Offers a silent call for help before an alarm that would sound on hidden phones. */
export function LockdownWarning({ lockdown, details }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function callForHelp(): void {
    void dispatch(
      chooseStatus(lockdown, {
        status: 'need_help',
        ...getCallDetails(details),
      }),
    );
    navigation.dispatch(StackActions.popTo('EventDetail', { eventId: lockdown.id }));
  }

  return (
    <Callout
      tone="caution"
      title="This will sound on the phones of people who are hiding"
      message="I Need Help reaches the administrators without a sound."
    >
      <Button label="I Need Help" variant="danger" isLarge onPress={callForHelp} />
    </Callout>
  );
}
