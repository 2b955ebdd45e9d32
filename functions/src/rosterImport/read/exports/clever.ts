import type { ExportFormat, TableFormat } from './format';

const schoolId = ['School_id'];
const nameColumns = { firstName: ['First_name'], lastName: ['Last_name'] };
const status = ['Status'];

const STAFF_TABLE: TableFormat = {
  content: 'people',
  fileNames: ['staff'],
  isOptional: true,
  role: 'staff',
  requiredColumns: { id: ['Staff_id'], schoolId, email: ['Staff_email', 'Admin_email'] },
  optionalColumns: { status, ...nameColumns },
};

export const CLEVER: ExportFormat = {
  name: 'Clever',
  dateOrder: 'monthFirst',
  tables: [
    {
      content: 'organizations',
      fileNames: ['schools'],
      requiredColumns: { id: schoolId, name: ['School_name'] },
    },
    {
      content: 'people',
      fileNames: ['students'],
      role: 'student',
      requiredColumns: { id: ['Student_id'], schoolId, ...nameColumns },
      optionalColumns: { status, grade: ['Grade'] },
    },
    {
      content: 'people',
      fileNames: ['teachers'],
      role: 'staff',
      requiredColumns: { id: ['Teacher_id'], schoolId },
      optionalColumns: { status, ...nameColumns, email: ['Teacher_email'] },
    },
    {
      content: 'classes',
      fileNames: ['sections'],
      requiredColumns: { id: ['Section_id'], schoolId },
      optionalColumns: {
        name: ['Name'],
        alternateName: ['Course_name', 'Section_number'],
        type: ['Subject'],
        personId: ['Teacher_id'],
        alternatePersonId: ['Teacher_2_id'],
        period: ['Period'],
        termName: ['Term_name'],
        startDate: ['Term_start'],
        endDate: ['Term_end'],
      },
    },
    {
      content: 'enrolments',
      fileNames: ['enrollments', 'enrolments'],
      role: 'student',
      requiredColumns: { classId: ['Section_id'], personId: ['Student_id'] },
    },
    // Read after the sections, because a Staff_id may equal an unrelated Teacher_id.
    STAFF_TABLE,
    { ...STAFF_TABLE, fileNames: ['admins'] },
  ],
};
