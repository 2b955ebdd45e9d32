import type { Progress } from '../../../../domain/reports/eventReport';

const NO_BREAK_SPACE = '\u00a0';

export interface Cell {
  text: string;
  detail?: string;
  /** Draws attention to something late or incomplete. */
  isFlagged?: boolean;
}

export interface Fact extends Cell {
  label: string;
}

export interface Table {
  /** `width` is a percentage. */
  columns: { label: string; width: number }[];
  rows: Cell[][];
}

export interface Chart {
  description: string;
  endedMs: number;
  series: { label: 'Staff' | 'Students'; totalCount: number; progress: Progress }[];
}

export type Block =
  | { kind: 'highlights' | 'facts'; facts: Fact[] }
  | { kind: 'table'; table: Table }
  | { kind: 'chart'; chart: Chart }
  | { kind: 'text'; text: string };

export interface Section {
  title: string;
  blocks: Block[];
}

/** One description of a sheet, from which both the screen and the printed page are drawn. */
export interface PaperDocument {
  title: string;
  subtitle: string;
  isDrill: boolean;
  sections: Section[];
  /** The text on and under the signature line. */
  signature: Cell;
  footnote: string;
}

/** Such as "2 absent · 1 missing". Zero counts are left out. */
export function formatCounts(countsByLabel: Record<string, number>): string {
  return Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString('en-US')}${NO_BREAK_SPACE}${label}`)
    .join(' · ');
}

export function createTableBlock(
  widthsByLabel: Record<string, number>,
  rows: Cell[][],
  emptyText = 'None.',
): Block {
  if (rows.length === 0) return { kind: 'text', text: emptyText };
  const columns = Object.entries(widthsByLabel).map(([label, width]) => ({ label, width }));
  return { kind: 'table', table: { columns, rows } };
}
