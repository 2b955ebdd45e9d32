import { compact } from 'es-toolkit';
import { formatCount } from '../../../../domain/text';
import { formatExamples } from '../formatExamples';
import { formatProblem } from '../read/roster';
import type { ImportPlan } from './planImport';
import type { PlannedSchool } from './planSchools';

function describeReplacedLink({
  source,
  name,
  replacedLinkName,
}: PlannedSchool): string | undefined {
  if (replacedLinkName === undefined) return undefined;
  return `School “${source.source_id}” was last imported into ${replacedLinkName}. The file names it ${name}, so it now goes there. Check that this is right.`;
}

function describeDisabledStaff({ staff }: ImportPlan): string | undefined {
  const names = staff
    .filter(({ type, after }) => type !== 'leaving' && !after.enabled)
    .map(({ after }) => after.display_name);
  if (names.length === 0) return undefined;
  return `The file lists ${formatCount(names.length, 'disabled account')}: ${formatExamples(names)}. They get no alerts until you enable them in Accounts.`;
}

function describeUnassignedClasses({ classes }: ImportPlan): string | undefined {
  const names = classes
    .filter((record) => record.isTeacherUnassignable)
    .map(({ after }) => after.name);
  if (names.length === 0) return undefined;
  return `${formatCount(names.length, 'class', 'classes')} will have no teacher: ${formatExamples(names)}. The file names no current teacher with an enabled account at that school.`;
}

export function listWarnings(plan: ImportPlan): string[] {
  return compact([
    ...plan.roster.warnings.map(formatProblem),
    ...plan.schools.map(describeReplacedLink),
    describeDisabledStaff(plan),
    describeUnassignedClasses(plan),
  ]);
}
