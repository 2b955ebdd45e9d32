import type { Account } from '../../domain/accounts/account';

export type SampleSchoolKey = 'elementary' | 'middle';

export interface SamplePerson {
  description: string;
  schoolKey: SampleSchoolKey | null;
  account: Pick<Account, 'display_name' | 'email'> & Partial<Account>;
}

function definePerson(
  name: string,
  description: string,
  schoolKey: SampleSchoolKey | null,
  fields: Partial<Account> = {},
): SamplePerson {
  const email = `${name.toLowerCase().replace(' ', '.')}@aldervalley.example`;
  return { description, schoolKey, account: { display_name: name, email, ...fields } };
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
  definePerson('Maya Torres', 'Teacher, Cedar Ridge', 'elementary', { room: 'Room 12' }),
  definePerson('Ben Okafor', 'Teacher, Cedar Ridge', 'elementary', { room: 'Room 14' }),
  definePerson('Rosa Lindqvist', 'Nurse and response team, Cedar Ridge', 'elementary', {
    room: 'Health office',
    is_responder: true,
  }),
  definePerson('Dana Whitfield', 'Principal, Cedar Ridge', 'elementary', { role: 'school_admin' }),
  definePerson('Samir Haddad', 'Teacher, Harbor Point', 'middle', { room: 'Room 201' }),
  definePerson('Grace Yamamoto', 'Principal, Harbor Point', 'middle', { role: 'school_admin' }),
  definePerson('Victor Adeyemi', 'District safety director', null, { role: 'district_admin' }),
  definePerson('Lee Marsh', 'New hire, no school yet', null),
];
