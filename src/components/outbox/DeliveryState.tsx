import type { ReactNode } from 'react';
import { useDeviceTime } from '../../hooks/useClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isCallForHelp, type OutboxItem } from '../../store/outbox/outboxItem';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { itemDiscarded, refusalChanged } from '../../store/slices/outboxSlice';
import { AppText } from '../AppText';
import { Button, ButtonRow } from '../Button';

/** After this long, "Sending…" would give false comfort. */
const SLOW_SEND_MS = 5_000;

/** Says in words that the server does not have `item` yet, and offers what can be done about it. */
export function DeliveryState({ item }: { item: OutboxItem }): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isSlow = useDeviceTime(1_000) - item.queuedAt > SLOW_SEND_MS;

  if (item.refusal === null && !isOffline && !isSlow) {
    return (
      <AppText variant="label" tone="secondary">
        Sending…
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="label" tone={item.refusal === null ? 'caution' : 'danger'}>
        {item.refusal === null
          ? 'Not sent yet. Waiting for a connection.'
          : `Not sent. ${item.refusal}`}
      </AppText>
      {isCallForHelp(item) && (
        <AppText variant="heading" tone="danger">
          Call emergency services now.
        </AppText>
      )}
      {item.refusal !== null && (
        <ButtonRow>
          <Button
            label="Retry"
            variant="outline"
            onPress={() => dispatch(refusalChanged({ id: item.id, refusal: null }))}
          />
          <Button
            label="Discard"
            variant="dangerOutline"
            onPress={() => dispatch(itemDiscarded(item.id))}
          />
        </ButtonRow>
      )}
    </>
  );
}
