import { reportsCallable } from '../../../domain/reports/reportsCallable';
import { createCallable } from '../core/callable';
import type { CloudFunctions, ServerServices } from '../core/services';
import { createCreationTrigger } from '../core/trigger';
import { deleteManualDrill, saveManualDrill, saveTargets } from './editDrillLog';
import { getDrillLog } from './getDrillLog';
import { getReport } from './getReport';
import { pendingReportsCollection } from './pendingReport';
import { refreshReport } from './refreshReport';
import { saveReview, signReport } from './reviewReport';

export function createReportFunctions(services: ServerServices): CloudFunctions {
  return {
    reports: createCallable(services, reportsCallable, {
      getReport,
      saveReview,
      signReport,
      getDrillLog,
      saveTargets,
      saveManualDrill,
      deleteManualDrill,
    }),
    onReportPending: createCreationTrigger(pendingReportsCollection, async ({ event_id }) => {
      await refreshReport(services, event_id);
    }),
  };
}
