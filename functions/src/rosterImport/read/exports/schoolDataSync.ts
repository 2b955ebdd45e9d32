import type { ExportFormat } from './format';

// The second name of each id column is that of the UK edition.
const id = ['SIS ID', 'ID'];
const schoolId = ['School SIS ID', 'School DfE Number'];
const membershipColumns = { classId: ['Section SIS ID', 'Section ID'], personId: id };
const nameColumns = { firstName: ['First Name'], lastName: ['Last Name'] };
const status = ['Status'];

export const SCHOOL_DATA_SYNC_1: ExportFormat = {
  name: 'School Data Sync 1',
  tables: [
    {
      content: 'organizations',
      fileNames: ['School'],
      requiredColumns: { id: ['SIS ID', 'DfE Number'], name: ['Name'] },
    },
    {
      content: 'people',
      fileNames: ['Student'],
      role: 'student',
      requiredColumns: { id, schoolId, ...nameColumns },
      optionalColumns: { status, grade: ['Grade'] },
    },
    {
      content: 'people',
      fileNames: ['Teacher'],
      role: 'staff',
      requiredColumns: { id, schoolId, email: ['Username', 'Secondary Email'] },
      optionalColumns: { status, ...nameColumns, alternateEmail: ['Secondary Email'] },
    },
    {
      content: 'classes',
      fileNames: ['Section'],
      requiredColumns: { id, schoolId, name: ['Section Name'] },
      optionalColumns: {
        status,
        alternateName: ['Course Name'],
        period: ['Periods'],
        termIds: ['Term SIS ID'],
        termName: ['Term Name'],
        startDate: ['Term StartDate'],
        endDate: ['Term EndDate'],
      },
    },
    {
      content: 'enrolments',
      fileNames: ['StudentEnrollment', 'StudentEnrolment'],
      role: 'student',
      requiredColumns: membershipColumns,
    },
    {
      content: 'enrolments',
      fileNames: ['TeacherRoster'],
      role: 'staff',
      requiredColumns: membershipColumns,
    },
  ],
};
