import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { createAlarmFunction } from './alarm/alarmFunction';
import type { Callable } from './core/callable';
import type { ServerServices } from './core/services';
import { createCreationTrigger, type Trigger } from './core/trigger';
import { createEventsFunction } from './events/eventsFunction';
import { pendingNotificationsCollection } from './notifications/pendingNotification';
import { watchNotification } from './notifications/resumeNotification';
import { createSessionFunction } from './session/sessionFunction';
import { runSweep } from './sweep/runSweep';

/** Every Cloud Function by name. A callable's name is that of its contract. */
export function createFunctions(
  services: ServerServices,
): Record<string, Callable | Trigger | ScheduleFunction> {
  return {
    session: createSessionFunction(services),
    alarm: createAlarmFunction(services),
    events: createEventsFunction(services),
    onNotificationCreated: createCreationTrigger(pendingNotificationsCollection, ({ id }) =>
      watchNotification(services, id),
    ),
    sweep: onSchedule('every 1 minutes', () => runSweep(services)),
  };
}
