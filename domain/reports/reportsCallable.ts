import { z } from 'zod';
import { ADMIN_ROLES } from '../accounts/account';
import { defineCallable } from '../callable';
import { eventRequestSchema } from '../events/eventCallables';
import { idSchema } from '../fields';
import type { DrillLog } from './drillLog';
import { drillTargetListSchema } from './drillTargets';
import { reviewSchema, type ReportView } from './eventReport';
import { manualDrillFieldsSchema } from './manualDrill';
import { schoolYearSchema } from './schoolYear';

const drillRequestSchema = z.object({ drill_id: idSchema, school_id: idSchema });

export const reportsCallable = defineCallable('reports', {
  getReport: { roles: ADMIN_ROLES, request: eventRequestSchema, response: z.custom<ReportView>() },
  /** Refused if the stored review is no longer `previous_review`. */
  saveReview: {
    roles: ADMIN_ROLES,
    request: eventRequestSchema.extend({ review: reviewSchema, previous_review: reviewSchema }),
    response: z.void(),
  },
  /** Refused if the report has changed since `revision`, which is the one that the caller read. */
  signReport: {
    roles: ADMIN_ROLES,
    request: eventRequestSchema.extend({ revision: z.int() }),
    response: z.void(),
  },
  /** A null `school_id` asks for every school, which only a district administrator may. */
  getDrillLog: {
    roles: ADMIN_ROLES,
    request: z.object({ school_id: idSchema.nullable(), school_year: schoolYearSchema }),
    response: z.custom<DrillLog>(),
  },
  saveTargets: {
    roles: ['district_admin'],
    request: z.object({ school_year: schoolYearSchema, targets: drillTargetListSchema }),
    response: z.void(),
  },
  saveManualDrill: {
    roles: ADMIN_ROLES,
    request: drillRequestSchema.extend(manualDrillFieldsSchema.shape),
    response: z.void(),
  },
  deleteManualDrill: { roles: ADMIN_ROLES, request: drillRequestSchema, response: z.void() },
});

export type ReportOperations = typeof reportsCallable.operations;
export type ReportRequest<Name extends keyof ReportOperations> = z.output<
  ReportOperations[Name]['request']
>;
