import { useEffect } from 'react';
import { AppState } from 'react-native';
import { recordSeenEvents } from '../../store/alerts/recordSeenEvents';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveEvents } from '../../store/slices/eventsSlice';

/** Records an event as seen once its banner is on a screen that the person can see. */
export function useEventReceipts(): void {
  const dispatch = useAppDispatch();
  const activeEvents = useAppSelector(selectActiveEvents);
  useEffect(() => {
    function recordIfVisible(): void {
      if (AppState.currentState === 'active') dispatch(recordSeenEvents());
    }
    recordIfVisible();
    const subscription = AppState.addEventListener('change', recordIfVisible);
    return () => subscription.remove();
  }, [activeEvents, dispatch]);
}
