import { range } from 'es-toolkit';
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
  ['students', '7,Ana,Cruz,Juniper Hill,4,Otters,imani@juniper.example'],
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
