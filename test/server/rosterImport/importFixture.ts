import { randomUUID } from 'node:crypto';
import { DistrictBuilder } from '../../../dev/sample/districtBuilder';
import { rosterImportCallable } from '../../../domain/rosterImport/importCallables';
import { getLeaverIds, RECORD_KINDS } from '../../../domain/rosterImport/preview';
import { loadStoredDistrict } from '../../../functions/src/rosterImport/storedDistrict';
import { writeOneRoster } from '../../support/rosters/formatWriters';
import { createSourceDistrict, createTimezones } from '../../support/rosters/sourceDistrict';
import { toUploads } from '../../support/rosters/uploads';
import { createLinked } from '../../support/testSchool';

/** An empty district. Calls send `source` as it is at the time, unless `tables` is given. */
export async function createImportFixture(server) {
  const district = await DistrictBuilder.create(server.db);
  const director = await district.addAccount(
    null,
    createLinked({ role: 'district_admin', display_name: 'Victor Adeyemi' }),
  );
  const source = createSourceDistrict();
  const loadStored = () => loadStoredDistrict(server.db, district.id);

  function callImport(operation, { tables = writeOneRoster(source), ...options }) {
    const request = {
      files: toUploads(tables),
      import_id: randomUUID(),
      timezones: createTimezones(source),
      ...options,
    };
    return server.call(director, rosterImportCallable, operation, request);
  }
  const previewImport = (options = {}) => callImport('preview', options);
  const applyImport = (options = {}) => callImport('apply', options);

  return {
    district,
    director,
    source,
    loadStored,
    previewImport,
    applyImport,
    async applyWithLeavers(options = {}) {
      const { schools } = await previewImport(options);
      return applyImport({ ...options, confirmed_leaver_ids: getLeaverIds(schools, RECORD_KINDS) });
    },
    /** Each previewed change, as "added Ana Cruz". */
    async listChanges(options = {}) {
      const { schools } = await previewImport(options);
      return schools.flatMap(({ changes }) => changes.map(({ type, name }) => `${type} ${name}`));
    },
    /** The stored school, account, class or student whose name starts with `name`. */
    async findStored(name) {
      const { schools, accounts, classes, students } = await loadStored();
      return [...schools, ...accounts, ...classes, ...students].find((record) =>
        (record.name ?? record.display_name ?? record.first_name).startsWith(name),
      );
    },
  };
}

/** A district that has imported `source` once. */
export async function createImportedFixture(server) {
  const fixture = await createImportFixture(server);
  await fixture.applyImport();
  return fixture;
}
