import { COUNTDOWN_EXPIRY_MS, COUNTDOWN_MS } from '../../../domain/events/countdown';
import type { PendingStart, StartState } from '../slices/startSlice';

export type StartPhase =
  | 'counting'
  | 'sending'
  /** The server lacks it, and the app is still trying. */
  | 'retrying'
  /** An activation may have arrived. */
  | 'unconfirmed'
  | 'cancelling'
  /** The server lacks it, and it can still be sent. */
  | 'interrupted'
  | 'expired'
  | 'refused';

/** What the app can truthfully say about a start that is not known to be active. */
export function getStartPhase(
  { tappedAt, mayBeActive, result, refusal }: PendingStart,
  activity: StartState['activity'],
  isLinkDown: boolean,
  now: number,
): StartPhase {
  if (refusal !== null) return 'refused';
  if (result?.status === 'expired') return 'expired';
  if (activity === 'cancelling') return 'cancelling';
  if (activity === 'starting' && now - tappedAt < COUNTDOWN_MS) return 'counting';
  if (activity === 'starting' && !isLinkDown) return 'sending';
  if (mayBeActive) return 'unconfirmed';
  if (activity === 'starting') return 'retrying';
  return now - tappedAt > COUNTDOWN_EXPIRY_MS ? 'expired' : 'interrupted';
}
