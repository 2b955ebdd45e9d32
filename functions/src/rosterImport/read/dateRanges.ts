import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { DateRange } from '../../../../domain/rosterImport/preview';
import type { Problem } from './roster';
import type { Row, RowLocation } from './table';

export const UNDATED: DateRange = { start: null, end: null };

export function getStart({ start }: DateRange): string {
  return start ?? '0000-01-01';
}

export function getEnd({ end }: DateRange): string {
  return end ?? '9999-12-31';
}

// Two-digit years come first, since "yyyy" would read 26 as the year 26.
const MONTH_NAME_PATTERNS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
const MONTH_FIRST_PATTERNS = ['M d yy', 'M d yyyy', ...MONTH_NAME_PATTERNS];
const DAY_FIRST_PATTERNS = ['d M yy', 'd M yyyy', ...MONTH_NAME_PATTERNS];
const YEAR_FIRST_PATTERNS = ['yyyy M d', 'yyyyMMdd'];
const TIME_OF_DAY_PATTERN = /[T ]\d{1,2}:\d\d.*$/;
const TWO_DIGIT_YEAR_REFERENCE = new Date(2040, 0, 1);
const EXCEL_EPOCH = new Date(1899, 11, 30);

function parseDate(cell: string, yearLastPatterns: string[]): Date | undefined {
  const text = cell
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  if (/^\d{5}$/.test(text)) return addDays(EXCEL_EPOCH, Number(text));
  const patterns = /^\d{4}/.test(text) ? YEAR_FIRST_PATTERNS : yearLastPatterns;
  return patterns.map((pattern) => parse(text, pattern, TWO_DIGIT_YEAR_REFERENCE)).find(isValid);
}

function parseDay(cell: string, yearLastPatterns: string[]): string | null {
  const date = parseDate(cell, yearLastPatterns);
  return date ? lightFormat(date, 'yyyy-MM-dd') : null;
}

export type DateOrder = 'monthFirst' | 'dayFirst';
type DateCell = RowLocation & Record<DateOrder, string | null> & { text: string };

/**
 * Reads the dates of one file. Only the whole file shows whether 1/2/2027 is in January, so the
 * ranges that `readRange` returns are empty until `resolveRanges` fills them in.
 */
export class DateRangeReader {
  private readonly cells = new Map<string, DateCell>();
  private readonly rangesByStartAndEnd = new Map<string, Map<string, DateRange>>();

  readRange(row: Row<'startDate' | 'endDate'>): DateRange {
    const startText = row.get('startDate');
    const endText = row.get('endDate');
    const rangesByEnd = this.rangesByStartAndEnd.get(startText) ?? new Map<string, DateRange>();
    const knownRange = rangesByEnd.get(endText);
    if (knownRange) return knownRange;

    const range = { ...UNDATED };
    this.rangesByStartAndEnd.set(startText, rangesByEnd.set(endText, range));
    this.addCell(row, startText);
    this.addCell(row, endText);
    return range;
  }

  /** Returns a warning for the first date that is ambiguous or unreadable. Those stay null. */
  resolveRanges(defaultOrder: DateOrder | undefined): Problem[] {
    const order = this.findProvenOrder() ?? defaultOrder;
    const resolveDay = (text: string): string | null => {
      const cell = this.cells.get(text);
      if (!cell) return null;
      if (order) return cell[order];
      return cell.monthFirst === cell.dayFirst ? cell.monthFirst : null;
    };
    for (const [startText, rangesByEnd] of this.rangesByStartAndEnd) {
      for (const [endText, range] of rangesByEnd) {
        range.start = resolveDay(startText);
        range.end = resolveDay(endText);
      }
    }
    const unresolved = [...this.cells.values()].find(({ text }) => resolveDay(text) === null);
    if (!unresolved) return [];
    const { file, line, text, monthFirst, dayFirst } = unresolved;
    const cause = monthFirst || dayFirst ? 'could be month first or day first' : 'is not a date';
    const reason = `“${text}” ${cause}, so dates like it were not used. Write dates as 2027-01-31.`;
    return [{ file, line, reason, subject: text }];
  }

  private addCell({ file, line }: RowLocation, text: string): void {
    if (text === '' || this.cells.has(text)) return;
    const monthFirst = parseDay(text, MONTH_FIRST_PATTERNS);
    const dayFirst = parseDay(text, DAY_FIRST_PATTERNS);
    this.cells.set(text, { file, line, text, monthFirst, dayFirst });
  }

  private findProvenOrder(): DateOrder | undefined {
    const cells = [...this.cells.values()];
    if (cells.some((cell) => cell.monthFirst && !cell.dayFirst)) return 'monthFirst';
    if (cells.some((cell) => cell.dayFirst && !cell.monthFirst)) return 'dayFirst';
    return undefined;
  }
}
