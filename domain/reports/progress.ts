import type { Progress } from './eventReport';

/** Builds the cumulative count from one elapsed time for each person who was accounted for. */
export function buildProgress(elapsedTimesMs: readonly number[]): Progress {
  return [...elapsedTimesMs]
    .sort((a, b) => a - b)
    .map((elapsed_ms, index) => ({ elapsed_ms, count: index + 1 }))
    .filter((point, index, points) => point.elapsed_ms !== points[index + 1]?.elapsed_ms);
}

/** The elapsed time at which `progress` reached `totalCount`, or null if it never did. */
export function findCompletionTime(progress: Progress, totalCount: number): number | null {
  return progress.find((point) => point.count === totalCount)?.elapsed_ms ?? null;
}
