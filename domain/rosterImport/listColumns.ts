import { z } from 'zod';

const listKindSchema = z.enum(['students', 'staff']);
export type ListKind = z.infer<typeof listKindSchema>;

const listFieldSchema = z.enum([
  'id',
  'firstName',
  'lastName',
  'fullName',
  'email',
  'school',
  'grade',
  'className',
  'period',
  'teacherEmail',
  'room',
  'role',
  'status',
]);
export type ListField = z.infer<typeof listFieldSchema>;

export const LIST_FIELD_LABELS: Record<ListField, string> = {
  id: 'Student ID',
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  email: 'Email',
  school: 'School',
  grade: 'Grade',
  className: 'Class',
  period: 'Period',
  teacherEmail: 'Teacher email',
  room: 'Room',
  role: 'Role',
  status: 'Status',
};

const NAME_FIELDS = ['firstName', 'lastName', 'fullName'] as const;

export const LIST_FIELDS: Record<ListKind, ListField[]> = {
  students: [
    ...NAME_FIELDS,
    'id',
    'school',
    'grade',
    'className',
    'period',
    'teacherEmail',
    'role',
    'status',
  ],
  staff: [...NAME_FIELDS, 'email', 'school', 'room', 'role', 'status'],
};

/** What a plain list holds, and the zero-based column index of each field that it has. */
export const listMappingSchema = z.object({
  kind: listKindSchema,
  columns: z.partialRecord(listFieldSchema, z.int().nonnegative()),
});
export type ListMapping = z.infer<typeof listMappingSchema>;

/** What the person needs in order to check and correct the mapping of a plain list. */
export interface ListLayout {
  header_line: number;
  headers: string[];
  mapping: ListMapping;
  guessed_columns: Record<ListKind, ListMapping['columns']>;
}

const TEMPLATE_FIELDS: Record<ListKind, ListField[]> = {
  students: [
    'id',
    'firstName',
    'lastName',
    'school',
    'grade',
    'className',
    'period',
    'teacherEmail',
  ],
  staff: ['firstName', 'lastName', 'email', 'school', 'room'],
};

export function createListTemplate(kind: ListKind): string {
  return `${TEMPLATE_FIELDS[kind].map((field) => LIST_FIELD_LABELS[field]).join(',')}\r\n`;
}
