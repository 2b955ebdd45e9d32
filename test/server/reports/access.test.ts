import { addPastEvent } from '../../../dev/sample/addPastEvent';
import { EMPTY_REVIEW } from '../../../domain/reports/eventReport';
import { reportsCallable } from '../../../domain/reports/reportsCallable';
import { ADMINISTRATORS } from '../../support/accessMatrix';
import { createManualDrillRequest } from '../../support/reportFixtures';
import { createTestServer } from '../../support/testServer';
import { describeCallableAccess } from '../support/callableAccess';

const reportOperation = {
  allowed: ADMINISTRATORS,
  async createInput({ district, callers }) {
    const event = await addPastEvent(district, {
      administrator: callers.schoolAdmin,
      event: { activated_at: Date.now() - 60_000 },
      endSeconds: 30,
    });
    return { event_id: event.id, revision: 1, review: EMPTY_REVIEW, previous_review: EMPTY_REVIEW };
  },
};

const drillOperation = {
  allowed: ADMINISTRATORS,
  createInput: ({ school }) => createManualDrillRequest(school),
};

describeCallableAccess(await createTestServer(), reportsCallable, {
  getReport: reportOperation,
  saveReview: reportOperation,
  signReport: reportOperation,
  getDrillLog: {
    allowed: ADMINISTRATORS,
    createInput: ({ school }) => ({ school_id: school.id, school_year: 2025 }),
  },
  // Each of them writes the targets of their own district.
  saveTargets: {
    allowed: ['districtAdmin', 'otherDistrictAdmin'],
    createInput: () => ({ school_year: 2025, targets: [] }),
  },
  saveManualDrill: drillOperation,
  deleteManualDrill: drillOperation,
});
