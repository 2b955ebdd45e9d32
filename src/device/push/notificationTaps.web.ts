import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../../services';

/** A browser shows no notifications, so there are none to tap. */
export function listenToNotificationTaps(): Unsubscribe {
  return noop;
}
