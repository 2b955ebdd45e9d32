import { emailSchema } from '../../../../domain/fields';

const NEEDS_CLEANING_PATTERN = /[^\w.@-]/;
const EMPTY_MARKER_PATTERN = /^(\\N|#?N\/A|#(REF|VALUE|DIV\/0)!)$/i;
/** Case-sensitive, because Null is a surname. */
const SQL_NULL = 'NULL';

/** Composes accents, collapses white space and turns markers such as \N into empty text. */
export function cleanCell(cell: string): string {
  if (!NEEDS_CLEANING_PATTERN.test(cell) && cell !== SQL_NULL) return cell;
  const text = cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
  return text === SQL_NULL || EMPTY_MARKER_PATTERN.test(text) ? '' : text;
}

/** Lower-case letters and digits only, so that "First_Name" equals "first name". "#" is "number". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\w) ?#/, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Splits a cell that holds several ids, such as OneRoster's orgSourcedIds. */
export function splitIds(cell: string): string[] {
  return cell
    .split(',')
    .map((id) => id.trim())
    .filter(Boolean);
}

export function parseEmail(cell: string): string | undefined {
  return cell.includes('@') ? emailSchema.safeParse(cell).data : undefined;
}
