import { uniq } from 'es-toolkit';
import { toKeyword } from '../cells';
import { isInactive } from '../keywords';
import { REASONS } from '../rosterBuilder';
import { RosterFileError } from '../rosterFileError';
import type { ExportState, TableContext } from './exportState';
import type { ExportRow } from './format';

const ROSTER_FILE_PROPERTY_PATTERN = /^file\.(orgs|users|roles|classes|enrollments)$/i;

export function readManifestRow(row: ExportRow, { state }: TableContext): void {
  const subject = row.get('name');
  if (!ROSTER_FILE_PROPERTY_PATTERN.test(subject) || toKeyword(row.get('type')) !== 'delta') return;
  const reason = 'This is a delta export, which lists only changes. Import a full (bulk) export.';
  state.builder.deltaProblem ??= { file: row.file, line: row.line, reason, subject };
}

export function readOrganizationRow(row: ExportRow, { state, tableFormat }: TableContext): void {
  const { builder, organizations } = state;
  const id = row.get('id');
  const name = row.get('name') || id;
  const type = tableFormat.requiredColumns.type ? toKeyword(row.get('type')) : 'school';
  if (id === '') return builder.skipRow(row, REASONS.noId, name);
  if (builder.schools.has(id) && organizations.get(id)?.name !== name) {
    return builder.skipRow(row, REASONS.duplicateId, name);
  }
  organizations.set(id, { name, type, parentId: row.get('parentId') });

  if (type === 'district') return;
  if (isInactive(row.get('status'))) return builder.skipRow(row, REASONS.inactive, name);
  if (type !== 'school') {
    return builder.skipRow(row, `Not a school: its type is “${row.get('type')}”.`, name);
  }
  builder.addSchool(id, id, name);
}

export function assertSchoolsOfOneDistrict(state: ExportState, fileName: string): void {
  const { builder, organizations } = state;
  if (builder.schools.size === 0) throw new RosterFileError(`${fileName} lists no school.`);
  const parents = [...builder.schools.keys()].flatMap(
    (id) => organizations.get(organizations.get(id)?.parentId ?? '') ?? [],
  );
  const [first, second] = uniq(parents).filter(({ type }) => type === 'district');
  if (!first || !second) return;
  throw new RosterFileError(
    `${fileName} holds more than one district: ${first.name} and ${second.name}. Export only your own.`,
  );
}
