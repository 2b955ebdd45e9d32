import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SafetyEvent } from '../../../domain/events/event';
import { listenToEvent } from '../../api/events';
import type { Listener, RootState } from '../types';
import { selectActiveEvents, selectRecentEvents } from './eventsSlice';

interface OpenEvent {
  /** The number of mounted screens that show the event. */
  screenCount: number;
  messagePageCount: number;
  /** Null if the server has no such event for this account; undefined until it answers. */
  event?: SafetyEvent | null;
}

interface OpenEventsState {
  byId: Record<string, OpenEvent>;
}

const initialState: OpenEventsState = { byId: {} };

export const openEventsSlice = createSlice({
  name: 'openEvents',
  initialState,
  reducers: {
    eventOpened({ byId }, { payload: eventId }: PayloadAction<string>) {
      byId[eventId] ??= { screenCount: 0, messagePageCount: 1 };
      byId[eventId].screenCount += 1;
    },
    eventClosed({ byId }, { payload: eventId }: PayloadAction<string>) {
      const openEvent = byId[eventId];
      if (openEvent && openEvent.screenCount > 1) openEvent.screenCount -= 1;
      else delete byId[eventId];
    },
    olderMessagesRequested({ byId }, { payload: eventId }: PayloadAction<string>) {
      const openEvent = byId[eventId];
      if (openEvent) openEvent.messagePageCount += 1;
    },
    eventReceived({ byId }, { payload }: PayloadAction<{ id: string; event: SafetyEvent | null }>) {
      const openEvent = byId[payload.id];
      if (openEvent) openEvent.event = payload.event;
    },
  },
});

const { eventReceived } = openEventsSlice.actions;
export const { eventOpened, eventClosed, olderMessagesRequested } = openEventsSlice.actions;

/** Null if the account cannot read the event; undefined while that is not known. */
export function selectEvent(state: RootState, eventId: string): SafetyEvent | null | undefined {
  const hasEventId = (event: SafetyEvent): boolean => event.id === eventId;
  return (
    selectActiveEvents(state).find(hasEventId) ??
    state.openEvents.byId[eventId]?.event ??
    selectRecentEvents(state)?.find(hasEventId) ??
    state.openEvents.byId[eventId]?.event
  );
}

export function createOpenEventListener(id: string): Listener {
  return {
    key: `event/${id}`,
    start: (dispatch, _getState, { backend }) =>
      listenToEvent(backend, id, {
        onData: (event) => dispatch(eventReceived({ id, event })),
        onError: () => dispatch(eventReceived({ id, event: null })),
      }),
  };
}
