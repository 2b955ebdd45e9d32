import type { ListField } from '../../../../../domain/rosterImport/listColumns';
import type { Row } from '../table';

interface PersonName {
  firstName: string;
  lastName: string;
}

const SUFFIX_PATTERN = /,? (Jr|Sr|II|III|IV|PhD|EdD|RN)\.?(?=,|$)/i;

/** Splits "Last, First" at the comma and "First Last" at the last space. */
function splitFullName(fullName: string): PersonName {
  const suffix = SUFFIX_PATTERN.exec(fullName)?.[0].replace(',', '') ?? '';
  const name = fullName.replace(SUFFIX_PATTERN, '');
  const match =
    /^(?<last>[^,]*),(?<first>.*)$/.exec(name) ?? /^(?<first>.*) (?<last>.*)$/.exec(name);
  const { first = name, last = '' } = match?.groups ?? {};
  return { firstName: first.trim(), lastName: `${last.trim()}${suffix}`.trim() };
}

export function readPersonName(row: Row<ListField>): PersonName {
  const firstName = row.get('firstName');
  const lastName = row.get('lastName');
  const fullName = row.get('fullName');
  if (fullName === '' || (firstName && lastName)) return { firstName, lastName };
  // Beside a "Surname" column, "Name" holds only the first name.
  if (lastName && !fullName.includes(lastName)) return { firstName: fullName, lastName };
  if (firstName && !fullName.includes(firstName)) return { firstName, lastName: fullName };
  return splitFullName(fullName);
}

export function formatPersonName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`.trim();
}
