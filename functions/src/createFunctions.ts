import { onSchedule } from 'firebase-functions/scheduler';
import { messagesCollection } from '../../domain/messages/message';
import { staffStatusCollection } from '../../domain/status/staffStatus';
import { createAlarmFunction } from './alarm/alarmFunction';
import type { CloudFunctions, ServerServices } from './core/services';
import { ALWAYS_WARM, createCreationTrigger, createWriteTrigger } from './core/trigger';
import { createDistrictFunctions } from './district/districtFunctions';
import { createEventsFunction } from './events/eventsFunction';
import { handleStatusChange } from './help/handleStatusChange';
import { createHelpFunction } from './help/helpFunction';
import { handleMessage } from './messages/handleMessage';
import { pendingNotificationsCollection } from './notifications/pendingNotification';
import { watchNotification } from './notifications/resumeNotification';
import { createPushFunctions } from './push/pushFunctions';
import { createReportFunctions } from './reports/reportFunctions';
import { createRollCallsFunction } from './rollCalls/rollCallsFunction';
import { createRosterImportFunctions } from './rosterImport/rosterImportFunctions';
import { createSessionFunction } from './session/sessionFunction';
import { runSweep } from './sweep/runSweep';

export function createFunctions(services: ServerServices): CloudFunctions {
  return {
    session: createSessionFunction(services),
    alarm: createAlarmFunction(services),
    events: createEventsFunction(services),
    help: createHelpFunction(services),
    rollCalls: createRollCallsFunction(services),
    ...createDistrictFunctions(services),
    ...createRosterImportFunctions(services),
    ...createReportFunctions(services),
    ...createPushFunctions(services),
    onStatusWritten: createWriteTrigger(
      staffStatusCollection,
      (change) => handleStatusChange(services, change),
      ALWAYS_WARM,
    ),
    onMessageCreated: createCreationTrigger(messagesCollection, (message) =>
      handleMessage(services, message),
    ),
    onNotificationCreated: createCreationTrigger(pendingNotificationsCollection, ({ id }) =>
      watchNotification(services, id),
    ),
    sweep: onSchedule('every 1 minutes', () => runSweep(services)),
  };
}
