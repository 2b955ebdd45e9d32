import { devicesCollection } from '../../../domain/push/device';
import { reachCallable } from '../../../domain/push/reachCallable';
import { createCallable } from '../core/callable';
import type { CloudFunctions, ServerServices } from '../core/services';
import { createCreationTrigger } from '../core/trigger';
import { getReadiness } from '../readiness/getReadiness';
import { removeSupersededDevices } from './removeSupersededDevices';
import { sendTestNotification } from './sendTestNotification';

export function createPushFunctions(services: ServerServices): CloudFunctions {
  return {
    reach: createCallable(services, reachCallable, {
      sendTest: sendTestNotification,
      getReadiness,
    }),
    onDeviceCreated: createCreationTrigger(devicesCollection, (device) =>
      removeSupersededDevices(services.db, device.push_token),
    ),
  };
}
