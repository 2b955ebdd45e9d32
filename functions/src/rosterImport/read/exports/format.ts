import type { DateOrder } from '../dateRanges';
import type { PersonRole } from '../keywords';
import type { ColumnNames, Row } from '../table';

export type ExportField =
  | 'id'
  | 'status'
  | 'name'
  | 'alternateName'
  | 'type'
  | 'parentId'
  | 'schoolId'
  /** Comma-separated, unlike `schoolId`. */
  | 'schoolIds'
  | 'role'
  | 'primary'
  | 'firstName'
  | 'lastName'
  | 'email'
  | 'alternateEmail'
  | 'enabled'
  | 'grade'
  | 'period'
  | 'room'
  | 'termIds'
  | 'termName'
  | 'startDate'
  | 'endDate'
  | 'classId'
  | 'personId'
  | 'alternatePersonId';

export type ExportRow = Row<ExportField>;

export interface TableFormat {
  content: 'manifest' | 'organizations' | 'terms' | 'roles' | 'people' | 'classes' | 'enrolments';
  /** Without the extension; the documented name comes first. */
  fileNames: [string, ...string[]];
  isOptional?: boolean;
  /** An optional table becomes required when the table of this name is present. */
  requiredWith?: string;
  /** The role of everyone in a table that has no role column. */
  role?: PersonRole;
  requiredColumns: ColumnNames<ExportField>;
  optionalColumns?: ColumnNames<ExportField>;
}

export interface ExportFormat {
  name: string;
  /** The documented order of a date such as 8/1/26, if the format has one. */
  dateOrder?: DateOrder;
  /** In reading order: a table refers only to earlier ones. */
  tables: TableFormat[];
}
