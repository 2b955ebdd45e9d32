import { median, uniq } from 'es-toolkit';
import { ACTION_TYPES, type ActionType } from '../actions/actionType';
import { formatElapsed } from '../time';
import { getEveryoneAccountedMs, wasRollCallSkipped, type LogEntry } from './drillLog';

/** A change of less than this fraction reads as steady. */
const STEADY_TOLERANCE = 0.05;

export const TREND_LABELS = {
  improving: 'Improving',
  steady: 'Steady',
  slower: 'Slower',
  incomplete: 'Incomplete',
  mixed: 'Mixed',
  unknown: 'Too few drills',
} as const;
export type TrendDirection = keyof typeof TREND_LABELS;

export interface DrillTrend {
  type: ActionType;
  direction: TrendDirection;
  description: string;
  /** Oldest first. `elapsedMs` is null where not everyone was accounted for. */
  samples: { localDate: string; elapsedMs: number | null }[];
}

function compareLatest(
  samples: DrillTrend['samples'],
): Pick<DrillTrend, 'direction' | 'description'> {
  const latestMs = samples.at(-1)?.elapsedMs ?? null;
  if (latestMs === null) {
    return {
      direction: 'incomplete',
      description: 'The latest drill did not account for everyone',
    };
  }
  const latestText = `Latest ${formatElapsed(latestMs)}`;
  const earlierTimesMs = samples.slice(0, -1).flatMap((sample) => sample.elapsedMs ?? []);
  if (earlierTimesMs.length === 0) {
    return { direction: 'unknown', description: `${latestText}, with no earlier time to compare` };
  }
  const typicalMs = median(earlierTimesMs);
  const description = `${latestText}, against a typical ${formatElapsed(typicalMs)} before`;
  if (Math.abs(latestMs - typicalMs) <= typicalMs * STEADY_TOLERANCE) {
    return { direction: 'steady', description };
  }
  return { direction: latestMs < typicalMs ? 'improving' : 'slower', description };
}

/** One trend for each type, since leaving the building takes longer than locking a door. */
export function listDrillTrends(drills: readonly LogEntry[]): DrillTrend[] {
  const timedDrills = drills
    .filter((drill) => drill.source === 'app')
    .filter((drill) => !wasRollCallSkipped(drill.report));
  return ACTION_TYPES.flatMap((type) => {
    const samples = timedDrills
      .filter((drill) => drill.type === type)
      .map(({ local_date, report }) => ({
        localDate: local_date,
        elapsedMs: getEveryoneAccountedMs(report),
      }));
    return samples.length === 0 ? [] : { type, samples, ...compareLatest(samples) };
  });
}

export function getOverallDirection(drills: readonly LogEntry[]): TrendDirection {
  const directions = uniq(listDrillTrends(drills).map((trend) => trend.direction));
  const knownDirections = directions.filter((direction) => direction !== 'unknown');
  const changes = knownDirections.filter((direction) => direction !== 'steady');
  if (changes.length > 1) return 'mixed';
  return changes[0] ?? knownDirections[0] ?? 'unknown';
}
