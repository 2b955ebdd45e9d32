import { onSchedule } from 'firebase-functions/scheduler';
import { createAlarmFunction } from './alarm/alarmFunction';
import type { CloudFunctions, ServerServices } from './core/services';
import { createCreationTrigger, type Trigger } from './core/trigger';
import { createDistrictFunctions } from './district/districtFunctions';
import { createEventsFunction } from './events/eventsFunction';
import { pendingNotificationsCollection } from './notifications/pendingNotification';
import { watchNotification } from './notifications/resumeNotification';
import { createPushFunctions } from './push/pushFunctions';
import { createReportFunctions } from './reports/reportFunctions';
import { createRosterImportFunctions } from './rosterImport/rosterImportFunctions';
import { createSessionFunction } from './session/sessionFunction';
import { runSweep } from './sweep/runSweep';

export function createFunctions(services: ServerServices): CloudFunctions {
  return {
    session: createSessionFunction(services),
    alarm: createAlarmFunction(services),
    events: createEventsFunction(services),
    ...createDistrictFunctions(services),
    ...createRosterImportFunctions(services),
    ...createReportFunctions(services),
    ...createPushFunctions(services),
    onNotificationCreated: createCreationTrigger(pendingNotificationsCollection, ({ id }) =>
      watchNotification(services, id),
    ),
    sweep: onSchedule('every 1 minutes', () => runSweep(services)),
  };
}
