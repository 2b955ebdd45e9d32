import { useEffect } from 'react';
import type { SafetyEvent } from '../../domain/events/event';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { eventClosed, eventOpened, selectEvent } from '../store/slices/openEventsSlice';

/** Keeps the event and its lists live. Null if it cannot be read; undefined while it loads. */
export function useEvent(eventId: string): SafetyEvent | null | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(eventOpened(eventId));
    return () => void dispatch(eventClosed(eventId));
  }, [dispatch, eventId]);
  return useAppSelector((state) => selectEvent(state, eventId));
}
