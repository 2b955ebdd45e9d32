import { delay } from 'es-toolkit';
import {
  COUNTDOWN_EXPIRY_MS,
  COUNTDOWN_MS,
  type StartRequest,
} from '../../../domain/events/countdown';
import { alarmCallable, type ActivationResult } from '../../../domain/events/eventCallables';
import { callFunction } from '../../api/callFunction';
import { getRefusal } from '../../api/errors';
import {
  activityChanged,
  requestSettled,
  startUpdated,
  type PendingStart,
  type StartState,
} from '../slices/startSlice';
import type { AppThunk, RootState } from '../types';
import { startSuspensionDetector } from './suspensionDetector';

const REQUEST_TIMEOUT_MS = 4_000;
export const RETRY_DELAY_MS = 500;

export function isStartInProgress(
  { start }: RootState,
  { event_id }: StartRequest,
  activity: StartState['activity'],
): boolean {
  const { pending } = start;
  if (pending?.request.event_id !== event_id) return false;
  return start.activity === activity && pending.result === null && pending.refusal === null;
}

/** Sends one request and records a final answer. Resolves to null if there was no answer. */
export function sendAlarmRequest(
  operation: 'begin' | 'activate' | 'cancel',
  request: StartRequest,
): AppThunk<Promise<ActivationResult | null>> {
  const eventId = request.event_id;
  return async (dispatch, _getState, { backend }) => {
    try {
      const result = await callFunction(
        backend,
        alarmCallable,
        operation,
        request,
        REQUEST_TIMEOUT_MS,
      );
      dispatch(requestSettled({ hasFailed: false }));
      if ('event_id' in result && result.status !== 'countdown') {
        dispatch(startUpdated({ eventId, result, mayBeActive: false }));
      }
      return result;
    } catch (error) {
      const refusal = getRefusal(error)?.user_message;
      dispatch(requestSettled({ hasFailed: !refusal }));
      if (refusal) dispatch(startUpdated({ eventId, refusal, mayBeActive: false }));
      return null;
    }
  };
}

/**
 * Begins the countdown on the server and activates it at the deadline, retrying both. It stops at a
 * final answer, at expiry, or if the app was not open throughout the time after the deadline.
 */
export function runStart({
  request,
  tappedAt,
}: Pick<PendingStart, 'request' | 'tappedAt'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getTime, flushSlice }) => {
    const deadline = Math.max(tappedAt + COUNTDOWN_MS, getTime());
    const suspension = startSuspensionDetector(getTime);
    let hasBegun = false;

    function mustStop(): boolean {
      if (getTime() < deadline) return false;
      const foregroundSince = getState().connection.foregroundSince ?? Infinity;
      const returnedAt = Math.max(foregroundSince, suspension.getLastResumeTime());
      return returnedAt > deadline || getTime() - tappedAt > COUNTDOWN_EXPIRY_MS;
    }

    /** Returns the time to wait before the next step. */
    async function runNextStep(): Promise<number> {
      if (!getState().connection.hasNetwork) return RETRY_DELAY_MS;
      if (!hasBegun) {
        hasBegun = (await dispatch(sendAlarmRequest('begin', request))) !== null;
        return hasBegun ? 0 : RETRY_DELAY_MS;
      }
      if (getTime() < deadline) return deadline - getTime();
      if (!getState().start.pending?.mayBeActive) {
        dispatch(startUpdated({ eventId: request.event_id, mayBeActive: true }));
        // A storage failure must not hold back the alarm.
        flushSlice('start').catch(console.warn);
      }
      const result = await dispatch(sendAlarmRequest('activate', request));
      return result?.status === 'too_early' ? result.remaining_ms : RETRY_DELAY_MS;
    }

    dispatch(activityChanged('starting'));
    while (isStartInProgress(getState(), request, 'starting')) {
      if (mustStop()) dispatch(activityChanged('stopped'));
      else await delay(await runNextStep());
    }
    suspension.stop();
  };
}
