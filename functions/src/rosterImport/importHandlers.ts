import type {
  ApplyRequest,
  ImportResult,
  PreviewRequest,
} from '../../../domain/rosterImport/importCallables';
import type { PreviewResult } from '../../../domain/rosterImport/preview';
import type { CallerContext } from '../core/callable';
import { createAccessRefusal, createRefusal } from '../core/refusal';
import { applyPlan } from './apply/applyPlan';
import { planImport, type ImportPlan } from './plan/planImport';
import { summarizePlan } from './plan/summarizePlan';
import { readRoster } from './read/readRoster';
import { formatProblem } from './read/roster';
import { ListMappingError, RosterFileError } from './read/rosterFileError';
import { decodeUpload } from './read/unpackUploads';
import { loadActiveEventSchoolIds, loadStoredDistrict } from './storedDistrict';

async function loadPlan(
  { db, caller, getTime }: CallerContext,
  request: PreviewRequest,
): Promise<ImportPlan> {
  const roster = await readRoster(request.files.map(decodeUpload), request.list_mapping);
  if (roster.deltaProblem) throw new RosterFileError(formatProblem(roster.deltaProblem));
  const district = await loadStoredDistrict(db, caller.district_id);
  const schoolIds = new Set(district.schools.map((school) => school.id));
  if (Object.values(request.school_matches).some((id) => !schoolIds.has(id))) {
    throw createAccessRefusal();
  }
  return planImport(roster, district, request, getTime());
}

function throwAsRefusal(error: unknown): never {
  throw error instanceof RosterFileError ? createRefusal('invalid-argument', error.message) : error;
}

export async function previewImport(
  context: CallerContext,
  request: PreviewRequest,
): Promise<PreviewResult> {
  try {
    const plan = await loadPlan(context, request);
    return summarizePlan(plan, await loadActiveEventSchoolIds(context.db, plan.district.id));
  } catch (error) {
    if (!(error instanceof ListMappingError)) throwAsRefusal(error);
    return { status: 'needs_columns', list: error.layout, message: error.message };
  }
}

/** Plans against the current data, so a repeat writes only what is still missing. */
export async function applyImport(
  context: CallerContext,
  request: ApplyRequest,
): Promise<ImportResult> {
  const plan = await loadPlan(context, request).catch(throwAsRefusal);
  if (plan.roster.terms.length > 0 && plan.terms.length === 0) {
    throw createRefusal('invalid-argument', 'Choose at least one term.');
  }
  return applyPlan(context, plan, request);
}
