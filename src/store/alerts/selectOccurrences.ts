import { createSelector } from '@reduxjs/toolkit';
import {
  getEndOccurrence,
  listActiveOccurrences,
  type Occurrence,
} from '../../../domain/notifications/occurrences';
import { selectActiveEvents, selectRecentEvents } from '../slices/eventsSlice';
import { selectAssignedRollCalls } from '../slices/rollCallsSlice';
import type { RootState } from '../types';

export const selectOccurrences = createSelector(
  [
    selectActiveEvents,
    selectRecentEvents,
    selectAssignedRollCalls,
    (state: RootState) => state.helpCalls.lists,
    (state: RootState) => state.messages.lists,
  ],
  (activeEvents, recentEvents = [], rollCalls = [], helpCalls, messages): Occurrence[] => [
    ...activeEvents.flatMap((event) =>
      listActiveOccurrences(event, {
        helpCalls: helpCalls[event.id]?.rows ?? [],
        messages: messages[event.id]?.rows ?? [],
        rollCalls: rollCalls.filter((rollCall) => rollCall.event_id === event.id),
      }),
    ),
    ...recentEvents.map((event) => getEndOccurrence(event, helpCalls[event.id]?.rows ?? [])),
  ],
);
