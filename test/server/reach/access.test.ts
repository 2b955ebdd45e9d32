import { randomUUID } from 'node:crypto';
import { reachCallable } from '../../../domain/push/reachCallable';
import { ADMINISTRATORS, ENABLED_CALLERS } from '../../support/accessMatrix';
import { createTestServer } from '../../support/testServer';
import { describeCallableAccess } from '../support/callableAccess';

describeCallableAccess(await createTestServer(), reachCallable, {
  sendTest: { allowed: ENABLED_CALLERS, createInput: () => ({ test_id: randomUUID() }) },
  getReadiness: {
    allowed: ADMINISTRATORS,
    createInput: ({ school }) => ({ school_id: school.id }),
  },
});
