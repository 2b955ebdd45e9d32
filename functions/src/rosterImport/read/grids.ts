import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { posix } from 'node:path';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { MAX_UNPACKED_BYTES } from '../../../../domain/rosterImport/limits';
import { RosterFileError } from './rosterFileError';
import { getExtension, type SourceFile } from './unpackUploads';

/** One way to divide a file into cells: a sheet of a workbook, or text under one delimiter. */
export interface Grid {
  sheetName: string | null;
  /** The rows among which the header is searched. */
  leadingRows: string[][];
  visitRows: (visit: (cells: string[], line: number) => void) => void;
}

const LEADING_ROW_COUNT = 50;
const LEADING_TEXT_LENGTH = 65_536;
const DELIMITERS = [',', ';', '\t', '|'];

const DETECTION_OPTIONS = {
  includeEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'],
  // The default of 200 kB garbles a UTF-8 file whose first accent comes later.
  maxBytes: MAX_UNPACKED_BYTES,
};

const LONE_CARRIAGE_RETURN = /\r(?!\n)/g;
/** The spaces in `a, "b"`, which hide the quote from the parser, but not those in `"a, ""b"""`. */
const SPACES_BEFORE_OPENING_QUOTE = /(?<=[,;\t|]) +"(?!"+[^",;\t|\r\n])/g;

export function getFileName({ path }: SourceFile): string {
  return posix.basename(path);
}

export function createNotATableError(file: SourceFile): RosterFileError {
  return new RosterFileError(
    `${getFileName(file)} is not a table. Choose a CSV or .xlsx file with a row of column names, or a zip of an export.`,
  );
}

function readText(file: SourceFile): string {
  const bytes = file.readBytes();
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (encoding === null) throw createNotATableError(file);
  return iconv.decode(bytes, encoding);
}

function createTextGrid(file: SourceFile, text: string, delimiter: string): Grid {
  const dialect = { delimiter, newline: '\n', fastMode: false } as const;
  const leadingText = text.slice(0, LEADING_TEXT_LENGTH);
  return {
    sheetName: null,
    leadingRows: Papa.parse<string[]>(leadingText, { ...dialect, preview: LEADING_ROW_COUNT }).data,
    visitRows(visit) {
      let line = 1;
      let lineEndIndex = text.indexOf('\n');
      Papa.parse<string[]>(text, {
        ...dialect,
        step({ data, errors, meta }) {
          // An unbalanced quote merges the following rows into one cell.
          if (errors.length > 0) {
            throw new RosterFileError(
              `${getFileName(file)}, line ${line}: a quotation mark is not closed or is out of place.`,
            );
          }
          visit(data, line);
          // A quoted cell can span several lines.
          while (lineEndIndex !== -1 && lineEndIndex < meta.cursor) {
            line += 1;
            lineEndIndex = text.indexOf('\n', lineEndIndex + 1);
          }
        },
      });
    },
  };
}

/** Spreadsheets keep 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

function formatWorkbookCell(value: unknown): string {
  // Exponent notation gets a rounded id refused, as it is in a CSV file.
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return value instanceof Date ? value.toISOString() : String(value ?? '');
}

async function readWorkbookGrids(file: SourceFile): Promise<Grid[]> {
  const sheets = await readWorkbook(Buffer.from(file.readBytes())).catch(() => {
    throw createNotATableError(file);
  });
  return sheets.map(({ sheet, data }) => {
    const rows = data.map((cells) => cells.map(formatWorkbookCell));
    return {
      sheetName: sheet,
      leadingRows: rows.slice(0, LEADING_ROW_COUNT),
      visitRows: (visit) => rows.forEach((cells, index) => visit(cells, index + 1)),
    };
  });
}

export async function readGrids(file: SourceFile): Promise<Grid[]> {
  if (getExtension(file) === '.xls') {
    throw new RosterFileError(
      `${getFileName(file)} is in Excel's old .xls format. Save it as .xlsx or CSV and choose that.`,
    );
  }
  if (getExtension(file) === '.xlsx') return readWorkbookGrids(file);
  const text = readText(file)
    .replace(LONE_CARRIAGE_RETURN, '\n')
    .replace(SPACES_BEFORE_OPENING_QUOTE, '"');
  return DELIMITERS.map((delimiter) => createTextGrid(file, text, delimiter));
}
