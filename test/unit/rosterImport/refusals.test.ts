import { mapKeys, omit } from 'es-toolkit';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MAX_UNPACKED_BYTES, MAX_UPLOAD_BYTES } from '../../../domain/rosterImport/limits';
import {
  writeClever,
  writeOneRoster,
  writeOneRoster12,
  writeSchoolDataSync1,
} from '../../support/rosters/formatWriters';
import { createSourceDistrict } from '../../support/rosters/sourceDistrict';
import { readFiles, zipFiles } from '../../support/rosters/uploads';

const district = createSourceDistrict();
const oneRoster = writeOneRoster(district);

const moveInto = (directory, tables) => mapKeys(tables, (_rows, name) => `${directory}/${name}`);
const mapRows = (tables, name, mapRow) => ({ ...tables, [name]: tables[name].map(mapRow) });

/** A small zip whose directory declares an entry over the limit. */
function createOversizedZip() {
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  const bytes = Buffer.from(zipSync({ 'users.csv': Buffer.from('a,b') }, { level: 0 }));
  bytes.writeUInt32LE(
    MAX_UNPACKED_BYTES + 1,
    bytes.indexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET,
  );
  return bytes;
}

const TWO_DISTRICT_ORGS = `sourcedId,name,type,parentSourcedId
d1,North,district,
d2,South,district,
010,Juniper Hill,school,d1
020,Lakeshore,school,d2`;

test.each([
  ['an upload over the limit', { 'list.csv': Buffer.alloc(MAX_UPLOAD_BYTES + 1) }, '20 MB'],
  ['a zip that unpacks over the limit', { 'export.zip': createOversizedZip() }, '200 MB'],
  ['a workbook that unpacks over the limit', { 'list.xlsx': createOversizedZip() }, '200 MB'],
  ['a damaged zip', { 'export.zip': 'not a zip' }, 'export.zip cannot be opened'],
  ['a zip in a zip', zipFiles(zipFiles(oneRoster)), 'holds other zips'],
  [
    'two exports in one zip',
    zipFiles({ ...moveInto('north', oneRoster), ...moveInto('south', writeClever(district)) }),
    'more than one district or export: it has both north/orgs.csv and south/schools.csv',
  ],
  [
    'two districts in one export',
    { ...oneRoster, 'orgs.csv': TWO_DISTRICT_ORGS },
    'more than one district: North and South',
  ],
  ['two plain lists', { 'a.csv': 'Name\nAna', 'b.csv': 'Name\nBo' }, 'one at a time'],
  ['a missing file', omit(oneRoster, ['enrollments.csv']), 'is missing enrollments.csv'],
  ['one file of an export', { 'users.csv': oneRoster['users.csv'] }, 'is missing orgs.csv'],
  ['missing roles', omit(writeOneRoster12(district), ['roles.csv']), 'needs roles.csv'],
  ['an empty file', { ...oneRoster, 'users.csv': '' }, 'users.csv is empty'],
  [
    'a missing column',
    mapRows(oneRoster, 'classes.csv', (row) => omit(row, ['schoolSourcedId'])),
    'classes.csv has no “schoolSourcedId” column',
  ],
  [
    'an export without name columns',
    mapRows(writeSchoolDataSync1(district), 'Student.csv', (row) =>
      omit(row, ['First Name', 'Last Name']),
    ),
    'no roll call can be made',
  ],
  [
    'an export with empty names',
    mapRows(oneRoster, 'users.csv', (row) => ({ ...row, givenName: '', familyName: '' })),
    'no roll call can be made',
  ],
  [
    'enrolments from another export',
    mapRows(oneRoster, 'enrollments.csv', (row) => ({ ...row, classSourcedId: 'other' })),
    'No row of enrollments.csv matches',
  ],
  ['an old workbook', { 'list.xls': 'any content' }, "Excel's old .xls format"],
  ['an image', { 'list.csv': readFileSync('assets/images/favicon.png') }, 'is not a table'],
  ['prose', { 'notes.txt': 'Ask the office for the roster.' }, 'is not a table'],
  ['a list without names', { 'list.csv': 'ID,Grade\n1,4' }, 'first name and a last name column'],
  ['a list without rows', { 'list.csv': 'ID,Name\n' }, 'no staff or students'],
  ['an unclosed quote', { 'list.csv': 'ID,Name\n1,"Ana\n2,Bo' }, 'line 2: a quotation mark'],
  ['an id in exponent notation', { 'list.csv': 'ID,Name\n6.11E+61,Ana' }, 'ID column as text'],
  ['an id with a decimal point', { 'list.csv': 'ID,Name\n88516.0,Ana' }, 'ID column as text'],
  ['a numeric status', { 'list.csv': 'Name,Status\nAna,0' }, 'line 2: the status “0”'],
])('%s is refused with its cause', async (_case, files, expectedMessage) => {
  await expect(readFiles(files)).rejects.toThrow(expectedMessage);
});
