import { createSelector } from '@reduxjs/toolkit';
import { listEventOccurrences, type Occurrence } from '../../../domain/notifications/occurrences';
import { selectActiveEvents, selectRecentEvents } from '../slices/eventsSlice';

export const selectOccurrences = createSelector(
  [selectActiveEvents, selectRecentEvents],
  (activeEvents, recentEvents = []): Occurrence[] =>
    [...activeEvents, ...recentEvents].flatMap(listEventOccurrences),
);
