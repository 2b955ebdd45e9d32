import { differenceBy } from 'es-toolkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { getUrl, PROJECT_ID } from '../../dev/addresses';
import { ports } from './ports';

const INDEX_FILE = 'firestore.indexes.json';

function describeIndex({ collectionGroup, queryScope, fields }) {
  const columns = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${columns.join(', ')}`;
}

/** The composite index of every query that the emulator has run, in the format of INDEX_FILE. */
async function fetchUsedIndexes() {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${getUrl(ports.firestore)}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The indexUsage request returned ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

async function addIndexes(config, newIndexes) {
  const indexes = [...config.indexes, ...newIndexes].sort((a, b) =>
    describeIndex(a).localeCompare(describeIndex(b)),
  );
  const options = { ...(await resolveConfig(INDEX_FILE)), filepath: INDEX_FILE };
  writeFileSync(INDEX_FILE, await format(JSON.stringify({ ...config, indexes }), options));
}

/** The emulator runs any query, whereas production refuses one whose index is not deployed. */
async function assertIndexesDeclared() {
  const config = JSON.parse(readFileSync(INDEX_FILE, 'utf8'));
  const missingIndexes = differenceBy(await fetchUsedIndexes(), config.indexes, describeIndex);
  if (missingIndexes.length === 0) return;
  if (process.env.UPDATE_INDEXES) return addIndexes(config, missingIndexes);
  const descriptions = missingIndexes.map(describeIndex).join('\n');
  throw new Error(
    `${INDEX_FILE} lacks these indexes. Run again with UPDATE_INDEXES=1 to add them.\n${descriptions}`,
  );
}

/** Returns a teardown that fails the run if a query lacks its index, and then calls `stopStack`. */
export function createIndexCheckingTeardown(stopStack) {
  return () => assertIndexesDeclared().finally(stopStack);
}
