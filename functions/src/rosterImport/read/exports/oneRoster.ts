import type { ExportFormat } from './format';

const id = ['sourcedId', 'sourceId'];
const status = ['status'];

/** OneRoster 1.0 to 1.2, and School Data Sync 2 and 2.1, which derive from it. */
export const ONE_ROSTER: ExportFormat = {
  name: 'OneRoster or School Data Sync 2',
  tables: [
    {
      content: 'manifest',
      fileNames: ['manifest'],
      isOptional: true,
      requiredColumns: {},
      optionalColumns: { name: ['propertyName'], type: ['value'] },
    },
    {
      content: 'organizations',
      fileNames: ['orgs'],
      requiredColumns: { id, name: ['name'], type: ['type'] },
      optionalColumns: { status, parentId: ['parentSourcedId'] },
    },
    {
      content: 'terms',
      fileNames: ['academicSessions'],
      isOptional: true,
      requiredColumns: { id },
      optionalColumns: { name: ['title'], startDate: ['startDate'], endDate: ['endDate'] },
    },
    {
      content: 'roles',
      fileNames: ['roles'],
      isOptional: true,
      requiredColumns: { personId: ['userSourcedId'], schoolId: ['orgSourcedId'], role: ['role'] },
      optionalColumns: {
        status,
        grade: ['grade'],
        primary: ['roleType', 'isPrimary'],
        startDate: ['beginDate', 'roleStartDate'],
        endDate: ['endDate', 'roleEndDate'],
      },
    },
    {
      content: 'people',
      fileNames: ['users'],
      requiredColumns: { id, firstName: ['givenName'], lastName: ['familyName'] },
      optionalColumns: {
        status,
        role: ['role'],
        schoolIds: ['orgSourcedIds', 'orgSourcedId'],
        email: ['email'],
        alternateEmail: ['username'],
        enabled: ['enabledUser'],
        grade: ['grades', 'grade'],
      },
    },
    {
      content: 'classes',
      fileNames: ['classes'],
      isOptional: true,
      requiredWith: 'enrollments',
      requiredColumns: { id, name: ['title'], schoolId: ['schoolSourcedId', 'orgSourcedId'] },
      optionalColumns: {
        status,
        alternateName: ['classCode'],
        type: ['classType'],
        period: ['periods', 'period'],
        room: ['location'],
        termIds: ['termSourcedIds', 'termSourcedId', 'sessionSourcedIds'],
      },
    },
    {
      content: 'enrolments',
      fileNames: ['enrollments', 'enrolments'],
      isOptional: true,
      requiredWith: 'classes',
      requiredColumns: { classId: ['classSourcedId'], personId: ['userSourcedId'] },
      optionalColumns: {
        status,
        role: ['role'],
        primary: ['primary'],
        startDate: ['beginDate'],
        endDate: ['endDate'],
      },
    },
  ],
};
