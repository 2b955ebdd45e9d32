import { z } from 'zod';
import { ADMIN_ROLES } from '../accounts/account';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';
import type { NotificationTestResult } from './notificationTest';
import type { ReadinessReport } from './readiness';

export const reachCallable = defineCallable('reach', {
  /** Sends a push to each of the caller's own devices. */
  sendTest: {
    request: z.object({ test_id: idSchema }),
    response: z.custom<NotificationTestResult>(),
  },
  /** A null `school_id` asks for the whole district, which only its administrators may. */
  getReadiness: {
    roles: ADMIN_ROLES,
    request: z.object({ school_id: idSchema.nullable() }),
    response: z.custom<ReadinessReport>(),
  },
});
