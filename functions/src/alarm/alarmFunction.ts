import { asyncNoop } from 'es-toolkit';
import { alarmCallable } from '../../../domain/events/eventCallables';
import { createCallable, type Callable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { ALWAYS_WARM } from '../core/trigger';
import { activateEvent } from './activateEvent';
import { beginCountdown, cancelCountdown } from './countdown';

export function createAlarmFunction(services: ServerServices): Callable {
  return createCallable(
    services,
    alarmCallable,
    {
      // Reading the caller's account already starts the instance and its Firestore connection.
      warm: asyncNoop,
      begin: beginCountdown,
      cancel: cancelCountdown,
      activate: activateEvent,
    },
    ALWAYS_WARM,
  );
}
