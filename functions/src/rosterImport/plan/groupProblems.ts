import { compact, groupBy, uniq } from 'es-toolkit';
import type { ProblemGroup } from '../../../../domain/rosterImport/preview';
import type { Problem } from '../read/roster';

const MAX_EXAMPLE_COUNT = 50;

/** [2, 3, 4, 7] becomes ["2–4", "7"]. */
function formatLineRanges(ascendingLines: number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const line of ascendingLines) {
    const range = ranges.at(-1);
    if (range?.last === line - 1) range.last = line;
    else ranges.push({ first: line, last: line });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
}

export function groupProblems(problems: Problem[]): ProblemGroup[] {
  const groups = groupBy(problems, ({ file, reason }) => `${file}\n${reason}`);
  return Object.values(groups).map((group) => {
    const { file, reason } = group[0] as Problem;
    return {
      file,
      reason,
      row_count: group.length,
      line_ranges: formatLineRanges(group.map(({ line }) => line)),
      examples: uniq(compact(group.map(({ subject }) => subject))).slice(0, MAX_EXAMPLE_COUNT),
    };
  });
}
