import { noop } from 'es-toolkit';
import { selectActiveEvents } from '../slices/eventsSlice';
import { itemDiscarded } from '../slices/outboxSlice';
import { chooseStatus, selectChosenStatus } from '../slices/statusSlice';
import type { Listener, RootState } from '../types';
import { isCallForHelp } from './outboxItem';

/** Moves a Need Help that its event's end refused to the active event that it was changed to. */
export function createCallForwarders(state: RootState): Listener[] {
  return state.outbox.items.flatMap((item): Listener[] => {
    if (!isCallForHelp(item) || item.refusal === null) return [];
    const successor = selectActiveEvents(state).find((event) =>
      event.changed_from_ids.includes(item.scope.event_id),
    );
    if (!successor || selectChosenStatus(state, successor.id)) return [];
    return [
      {
        key: `forwardCall/${item.id}`,
        start: (dispatch) => {
          void dispatch(chooseStatus(successor, item.fields)).then(() =>
            dispatch(itemDiscarded(item.id)),
          );
          return noop;
        },
      },
    ];
  });
}
