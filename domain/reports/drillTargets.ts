import { partition, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import {
  ACTION_LABELS,
  ACTION_TYPES,
  actionTypeSchema,
  type ActionType,
} from '../actions/actionType';
import { defineCollection } from '../collection';
import { eventDetailsSchema, REASON_OPTIONS } from '../events/eventDetails';
import { joinDetails, normalizeForSearch } from '../text';
import { createCountSchema } from './countSchema';

export const MAX_DRILLS_PER_TARGET = 99;
const MAX_TARGET_COUNT = 30;

export const drillTargetSchema = z.object({
  type: actionTypeSchema,
  /** Null for a target that every drill of the type counts toward. */
  reason: eventDetailsSchema.shape.reason,
  count: createCountSchema(1, MAX_DRILLS_PER_TARGET),
});
export type DrillTarget = z.infer<typeof drillTargetSchema>;
export type DrillKind = Pick<DrillTarget, 'type' | 'reason'>;

export function getDrillKindKey({ type, reason }: DrillKind): string {
  return `${type}/${normalizeForSearch(reason ?? '')}`;
}

/** Such as "Evacuate · Fire". */
export function formatDrillKind({ type, reason }: DrillKind): string {
  return joinDetails(ACTION_LABELS[type], reason);
}

/** The reasons that the app offers for `type`, and those that the district's targets add. */
export function listKnownReasons(type: ActionType, targets: readonly DrillTarget[]): string[] {
  const typeTargets = targets.filter((target) => target.type === type);
  return [...REASON_OPTIONS[type], ...typeTargets.flatMap((target) => target.reason ?? [])];
}

export const drillTargetListSchema = z
  .array(drillTargetSchema)
  .max(MAX_TARGET_COUNT, `A school year can have up to ${MAX_TARGET_COUNT} targets.`)
  .refine(
    (targets) => uniqBy(targets, getDrillKindKey).length === targets.length,
    'Two targets are for the same kind of drill.',
  );

/** A district's targets for `school_year`, and for later years that have none of their own. */
export const drillTargetsCollection = defineCollection(
  'drillTargets',
  z.object({
    id: z.string(),
    district_id: z.string(),
    school_year: z.number(),
    targets: drillTargetListSchema,
  }),
);

export interface TargetProgress extends DrillTarget {
  doneCount: number;
  dueCount: number;
}

export interface YearProgress {
  targets: TargetProgress[];
  /** The fewest drills that meet every target. */
  requiredCount: number;
  dueCount: number;
}

function countsToward(drill: DrillKind, target: DrillTarget): boolean {
  if (target.reason === null) return drill.type === target.type;
  return getDrillKindKey(drill) === getDrillKindKey(target);
}

/** One Fire drill serves both "Evacuate" and "Evacuate · Fire", so those two do not add up. */
function sumWithoutOverlap(targets: TargetProgress[], field: 'count' | 'dueCount'): number {
  const getCount = (target: TargetProgress): number => target[field];
  return sumBy(ACTION_TYPES, (type) => {
    const [typeTargets, reasonTargets] = partition(
      targets.filter((target) => target.type === type),
      (target) => target.reason === null,
    );
    return Math.max(sumBy(typeTargets, getCount), sumBy(reasonTargets, getCount));
  });
}

export function measureYearProgress(
  targets: readonly DrillTarget[],
  drills: readonly DrillKind[],
): YearProgress {
  const measuredTargets = targets.map((target) => {
    const doneCount = drills.filter((drill) => countsToward(drill, target)).length;
    return { ...target, doneCount, dueCount: Math.max(0, target.count - doneCount) };
  });
  return {
    targets: measuredTargets,
    requiredCount: sumWithoutOverlap(measuredTargets, 'count'),
    dueCount: sumWithoutOverlap(measuredTargets, 'dueCount'),
  };
}

export function formatDueCount(dueCount: number): string {
  return dueCount === 0 ? 'Done' : `${dueCount} due`;
}
