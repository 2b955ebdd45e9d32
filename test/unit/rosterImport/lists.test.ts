import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createListTemplate } from '../../../domain/rosterImport/listColumns';
import { readFiles } from '../../support/rosters/uploads';

const CLEAN_LIST = `Student ID,Name,Class
088516,"Muñoz, Zoë",4A
611e59,"Haddad, Amir",4B
`;
const EXPECTED_STUDENTS = [
  {
    sourceId: '088516',
    firstName: 'Zoë',
    lastName: 'Muñoz',
    enrolments: [{ sourceClass: { name: '4A' } }],
  },
  {
    sourceId: '611e59',
    firstName: 'Amir',
    lastName: 'Haddad',
    enrolments: [{ sourceClass: { name: '4B' } }],
  },
];

const readList = (content, mapping = null) => readFiles({ 'list.csv': content }, mapping);
const replaceDelimiter = (delimiter) => CLEAN_LIST.replace(/,(?! )/g, delimiter);

test.each([
  ['UTF-8', CLEAN_LIST],
  ['a byte-order mark', `\ufeff${CLEAN_LIST}`],
  ['Windows-1252', iconv.encode(CLEAN_LIST, 'windows-1252')],
  ['UTF-16LE', iconv.encode(CLEAN_LIST, 'utf-16le', { addBOM: true })],
  ['UTF-16BE', iconv.encode(CLEAN_LIST, 'utf-16be', { addBOM: true })],
  ['decomposed accents', CLEAN_LIST.normalize('NFD')],
  ['semicolons and no quotes', replaceDelimiter(';').replaceAll('"', '')],
  ['spaces around each separator', replaceDelimiter(' , ')],
  ['another header case', CLEAN_LIST.replace('Student ID', 'STUDENT_ID')],
  ['mixed line ends', CLEAN_LIST.replace('\n', '\r\n')],
  ['empty rows', CLEAN_LIST.replaceAll('\n', '\n\n , ,\n')],
  ['a title above the header', `Class list, spring, 2027, final\n\n${replaceDelimiter('\t')}`],
  ['labels above the header', `School:,Juniper,Teacher:,Walsh,Grade:,4,Room:,12\n${CLEAN_LIST}`],
  ['a totals row', `${CLEAN_LIST}Total,2,\n`],
  ['a totals row with words', `${CLEAN_LIST}Total,2 students,\n`],
  ['a repeated header', `${CLEAN_LIST}Student ID,Name,Class\n`],
])('a list with %s gives the clean result', async (_variant, content) => {
  expect((await readList(content)).students).toMatchObject(EXPECTED_STUDENTS);
});

test('an accent that first appears after 200 kB is read correctly', async () => {
  const rows = range(15_000).map((index) => `${index},Robin Fairweather\n`);
  const { students } = await readList(`ID,Name\n${rows.join('')}last,Zoë Muñoz\n`);
  expect(students.at(-1)).toMatchObject({ firstName: 'Zoë', lastName: 'Muñoz' });
});

describe('a workbook', () => {
  const studentRows = [
    ['Spring roster'],
    [],
    ['ID', 'Name'],
    ['088516', 'Zoë Muñoz'],
    [123456789012, 'Amir Haddad'],
    [7, null],
  ];
  async function readWorkbook() {
    const sheets = [
      { sheet: 'Notes', data: [['Ask the office']] },
      { sheet: 'Students', data: studentRows },
    ];
    return readFiles({ 'list.xlsx': await writeWorkbook(sheets).toBuffer() });
  }

  test('keeps its ids as text', async () => {
    const { students } = await readWorkbook();
    expect(students.map(({ sourceId }) => sourceId)).toEqual(['088516', '123456789012']);
  });

  /** Reads a list whose one id is a numeric cell, stored in the sheet's XML as `storedNumber`. */
  async function readStoredNumber(storedNumber) {
    const entries = unzipSync(
      await writeWorkbook([
        ['ID', 'Name'],
        [777, 'Ana Cruz'],
      ]).toBuffer(),
    );
    const path = 'xl/worksheets/sheet1.xml';
    entries[path] = strToU8(strFromU8(entries[path]).replace('>777<', `>${storedNumber}<`));
    return readFiles({ 'list.xlsx': zipSync(entries) });
  }

  test('from Google Sheets has its integers read without a decimal point', async () => {
    expect((await readStoredNumber('88516.0')).students).toMatchObject([{ sourceId: '88516' }]);
  });

  test('with a rounded numeric id is refused', async () => {
    await expect(readStoredNumber('1.23456789012345E+17')).rejects.toThrow('ID column as text');
  });

  test('reports a row by its number in the sheet', async () => {
    expect((await readWorkbook()).problems).toMatchObject([{ line: 6 }]);
  });

  test('names a sheet that was not read', async () => {
    expect((await readWorkbook()).warnings).toMatchObject([{ subject: 'Notes' }]);
  });
});

test.each([
  ['Mary Ann Lee', 'Mary Ann', 'Lee'],
  ['de la Cruz, Ana María', 'Ana María', 'de la Cruz'],
  ['Ray Ortiz, Jr.', 'Ray', 'Ortiz Jr.'],
  ['Ortiz, Jr., Ray', 'Ray', 'Ortiz Jr.'],
  ['Suharto', 'Suharto', ''],
])('the full name %s is split', async (Name, firstName, lastName) => {
  expect((await readList([{ Name }])).students).toMatchObject([{ firstName, lastName }]);
});

test.each([
  ['Name,Email', 'staff'],
  ['Teacher,Email,Room', 'staff'],
  ['Name,Email,Job title,Grade', 'staff'],
  ['Name,Email,Grade', 'students'],
  ['Name,Email,Homeroom', 'students'],
  ['Name,Email,Parent phone', 'students'],
])('the columns %s are guessed to list %s', async (header, expectedKind) => {
  const { list } = await readList(`${header}\nAna Cruz,ana@juniper.example\n`);
  expect(list.mapping.kind).toBe(expectedKind);
});

test.each([
  ['staff', 'Ana,Cruz,ana@juniper.example,Juniper Hill,12'],
  ['students', '7,Ana,Cruz,Juniper Hill,4,Otters,1,imani@juniper.example'],
])('every column of the %s template is recognized', async (kind, row) => {
  const { list } = await readList(createListTemplate(kind) + row);
  expect(list.mapping.kind).toBe(kind);
  expect(Object.values(list.mapping.columns).sort()).toEqual(range(list.headers.length));
});

test('a corrected mapping replaces the guess', async () => {
  const mapping = { kind: 'students', columns: { firstName: 1, lastName: 0 } };
  const { students } = await readList('Apellido;Nombre\nCruz;Ana\n', mapping);
  expect(students).toMatchObject([{ firstName: 'Ana', lastName: 'Cruz' }]);
});

test('two spellings of a class are one class', async () => {
  const { classes } = await readList('Name,Class\nAna,Mr. O’Neil – 4A\nBo,mr oneil 4a\n');
  expect(classes).toMatchObject([{ name: 'Mr. O’Neil – 4A' }]);
});

test('namesakes without ids stay apart', async () => {
  const { students } = await readList('Name,Class\nAna Cruz,4A\nAna Cruz,4A\n');
  expect(new Set(students.map(({ sourceId }) => sourceId)).size).toBe(2);
});

test('students and guardians in a staff list are left out', async () => {
  const { staff } = await readList(`Name,Email,Role
Imani Walsh,Imani@Juniper.example,Custodian
Ana Cruz,ana@juniper.example,Student
Luis Cruz,luis@home.example,Parent`);
  expect(staff).toMatchObject([{ email: 'imani@juniper.example' }]);
});

test('each row left out has its line in the file and a reason', async () => {
  const { problems } = await readList(`Roster

ID,Name,Status
1,"Ana
Cruz",Active
2,Bo Lind,Withdrawn
3,\\N,Active
1,Cy Moss,Active
4,Park, Dee,Active`);
  expect(problems).toMatchObject([
    { file: 'list.csv', line: 6, reason: expect.stringContaining('inactive') },
    { line: 7, reason: expect.stringContaining('no name') },
    { line: 8, reason: expect.stringContaining('same ID') },
    { line: 9, reason: expect.stringContaining('more cells') },
  ]);
});

const readStaffWithRole = (role) =>
  readList(`Name,Email,Role\nImani,imani@juniper.example,Teacher\nAna,ana@juniper.example,${role}`);

test.each(['Student Aide', 'STUDENT_WORKER', 'Parent Volunteer', 'Legal Guardian', 'Stepmother'])(
  'the role %s is left out of a staff list',
  async (role) => {
    expect(await readStaffWithRole(role)).toMatchObject({
      staff: [{ name: 'Imani' }],
      problems: [{ subject: 'Ana' }],
    });
  },
);

test.each(['Dean of Students', 'Student Services', 'Student Teacher', 'Parent Liaison'])(
  'the role %s is staff',
  async (role) => {
    expect((await readStaffWithRole(role)).staff).toHaveLength(2);
  },
);

test.each([
  ['Early Childhood staff.csv', 'staff'],
  ['Student_Services_staff.csv', 'staff'],
  ['Children of staff.csv', 'students'],
])('the file %s is guessed to list %s', async (fileName, expectedKind) => {
  const { list } = await readFiles({ [fileName]: 'Name,Email\nAna Cruz,ana@juniper.example' });
  expect(list.mapping.kind).toBe(expectedKind);
});

describe('rows with one class name', () => {
  const readSections = (first, second) =>
    readList(`Name,Class,Period,Teacher email\nAna,Algebra,${first}\nBo,Algebra,${second}`);

  test.each([
    ['periods', '1,a@juniper.example', '4,a@juniper.example'],
    ['teachers', '1,a@juniper.example', '1,b@juniper.example'],
  ])('and different %s are separate classes', async (_field, first, second) => {
    expect((await readSections(first, second)).classes).toHaveLength(2);
  });

  test('are one class if only some give its period and teacher', async () => {
    expect((await readSections(',', '1,a@juniper.example')).classes).toMatchObject([
      { period: '1', teachers: [{ email: 'a@juniper.example' }] },
    ]);
  });
});

test('a class named Total Fitness in the first column is no total', async () => {
  expect((await readList('Class,Name\nTotal Fitness,Ana Cruz')).students).toHaveLength(1);
});

test('a name without an id in several classes gives a warning', async () => {
  const { warnings } = await readList('Name,Class\nAna Cruz,Math\nBo Lind,Math\nAna Cruz,Art');
  expect(warnings).toMatchObject([{ line: 4, subject: 'Ana Cruz' }]);
});

test('NULL is empty only in capitals', async () => {
  const { students } = await readList('First name,Last name,Homeroom\nAna,Null,NULL');
  expect(students).toMatchObject([{ lastName: 'Null', enrolments: [] }]);
});

test('1 and 0 under an Active header mean active and inactive', async () => {
  const { students } = await readList('Name,Active\nAna,1\nBo,0');
  expect(students).toMatchObject([{ firstName: 'Ana' }]);
});

test('the error for a rewritten id carries the layout, so that the mapping can be corrected', async () => {
  await expect(readList('ID,Badge,Name\n6.11E+61,7,Ana')).rejects.toMatchObject({
    layout: { headers: ['ID', 'Badge', 'Name'] },
  });
});
