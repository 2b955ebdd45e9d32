import { orderBy, uniq } from 'es-toolkit';
import { cleanCell, toKeyword } from './cells';
import { createNotATableError, getFileName, readGrids, type Grid } from './grids';
import { RosterFileError } from './rosterFileError';
import type { SourceFile } from './unpackUploads';

/** The header names that each field may have, the preferred one first. */
export type ColumnNames<Field extends string> = Partial<Record<Field, string[]>>;
type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

export interface RowLocation {
  file: string;
  line: number;
}

export class Row<Field extends string> implements RowLocation {
  constructor(
    readonly file: string,
    readonly line: number,
    readonly cells: string[],
    private readonly columns: Map<string, number | undefined>,
  ) {}

  /** The cleaned cell; empty if the table has no column for `field`. */
  get(field: Field): string {
    const index = this.columns.get(field);
    const cell = index === undefined ? '' : this.cells[index];
    return cell ? cleanCell(cell) : '';
  }
}

/** One known column name outweighs any number of unknown ones. */
const KNOWN_NAME_SCORE = 10_000;
const MIN_HEADER_SCORE = 2;

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** True for a title row such as `School:, Juniper Hill, Grade:, 4`. */
function isLabelValueRow(cells: string[]): boolean {
  const [first, second] = cells.map(cleanCell).filter(Boolean);
  return Boolean(first?.endsWith(':') && second && !second.endsWith(':'));
}

function scoreHeader(cells: string[], knownKeywords: Set<string>): number {
  if (isLabelValueRow(cells)) return 0;
  const keywords = uniq(cells.map(toKeyword)).filter(Boolean);
  const knownCount = keywords.filter((keyword) => knownKeywords.has(keyword)).length;
  return knownCount * KNOWN_NAME_SCORE + keywords.length;
}

export class Table {
  readonly headers: string[];

  private constructor(
    readonly fileName: string,
    private readonly grid: Grid,
    readonly headerIndex: number,
    readonly unreadSheetNames: string[],
  ) {
    this.headers = (grid.leadingRows[headerIndex] ?? []).map(cleanCell);
  }

  /** The header is the row with the most of `columnNames`, which also selects delimiter or sheet. */
  static async open(file: SourceFile, columnNames: ColumnNames<string>[]): Promise<Table> {
    const grids = (await readGrids(file)).filter((grid) => grid.leadingRows.some(hasContent));
    const knownKeywords = new Set(columnNames.flatMap(Object.values).flat().map(toKeyword));
    const candidates = grids.flatMap((grid) =>
      grid.leadingRows.map((cells, index) => ({
        grid,
        index,
        score: scoreHeader(cells, knownKeywords),
      })),
    );
    const [header] = orderBy(candidates, ['score', 'index'], ['desc', 'asc']);
    if (!header) throw new RosterFileError(`${getFileName(file)} is empty.`);
    if (header.score < MIN_HEADER_SCORE) throw createNotATableError(file);
    const unreadSheetNames = grids
      .filter((grid) => grid !== header.grid)
      .flatMap((grid) => grid.sheetName ?? []);
    return new Table(getFileName(file), header.grid, header.index, unreadSheetNames);
  }

  findColumns<Field extends string>(columnNames: ColumnNames<Field>): ColumnIndexes<Field> {
    const keywords = this.headers.map(toKeyword);
    const columns: ColumnIndexes<Field> = {};
    for (const field of Object.keys(columnNames) as Field[]) {
      const keyword = columnNames[field]?.map(toKeyword).find((name) => keywords.includes(name));
      if (keyword) columns[field] = keywords.indexOf(keyword);
    }
    return columns;
  }

  /** Visits each row below the header that is not empty. */
  visitRows<Field extends string>(
    columns: ColumnIndexes<Field>,
    visit: (row: Row<Field>) => void,
  ): void {
    const indexesByField = new Map<string, number | undefined>(Object.entries(columns));
    let rowIndex = 0;
    this.grid.visitRows((cells, line) => {
      if (rowIndex > this.headerIndex && hasContent(cells)) {
        visit(new Row(this.fileName, line, cells, indexesByField));
      }
      rowIndex += 1;
    });
  }
}
