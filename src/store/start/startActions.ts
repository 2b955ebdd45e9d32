import { delay } from 'es-toolkit';
import { getStartResult, type StartRequest } from '../../../domain/events/countdown';
import { listenToEvent } from '../../api/events';
import {
  activityChanged,
  startCleared,
  startPressed,
  startUpdated,
  type PendingStart,
  type StartState,
} from '../slices/startSlice';
import type { AppThunk, Listener } from '../types';
import { isStartInProgress, RETRY_DELAY_MS, runStart, sendAlarmRequest } from './runStart';

export function startAction(choice: Omit<StartRequest, 'event_id'>): AppThunk {
  return (dispatch, getState, { createId, getTime, startNotice }) => {
    if (getState().start.activity === 'starting') return;
    const start = { request: { ...choice, event_id: createId() }, tappedAt: getTime() };
    dispatch(startPressed(start));
    startNotice.schedule(choice).catch(console.warn);
    void dispatch(runStart(start));
  };
}

export function dismissStart(): AppThunk {
  return (dispatch, _getState, { startNotice }) => {
    dispatch(startCleared());
    startNotice.withdraw().catch(console.warn);
  };
}

export function cancelStart({ request, mayBeActive }: PendingStart): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!mayBeActive) {
      // Nothing can activate it now. If this request is lost, the server's sweep cancels it.
      dispatch(dismissStart());
      await dispatch(sendAlarmRequest('cancel', request));
      return;
    }
    dispatch(activityChanged('cancelling'));
    while (isStartInProgress(getState(), request, 'cancelling')) {
      await dispatch(sendAlarmRequest('cancel', request));
      await delay(RETRY_DELAY_MS);
    }
    // The countdown screen does this itself, unless it was closed while waiting for the answer.
    if (getState().start.pending?.request.event_id === request.event_id) dispatch(dismissStart());
  };
}

/** Follows the event itself, so that the starter's screen does not wait for the pushes to go out. */
export function createStartListeners({ pending, activity }: StartState): Listener[] {
  if (!pending) return [];
  const eventId = pending.request.event_id;
  const listener: Listener = {
    // Restarts with `activity`, which gets a stopped start a fresh answer from the server.
    key: `start/${eventId}/${activity}`,
    start: (dispatch, _getState, { backend }) =>
      listenToEvent(backend, eventId, {
        onData: (event) => {
          if (event && event.state !== 'countdown') {
            dispatch(startUpdated({ eventId, result: getStartResult(event), mayBeActive: false }));
          } else if (activity === 'stopped') {
            dispatch(startUpdated({ eventId, mayBeActive: false }));
          }
        },
      }),
  };
  return [listener];
}
