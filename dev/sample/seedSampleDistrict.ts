import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Account } from '../../domain/accounts/account';
import type { School } from '../../domain/schools/school';
import type { ServerServices } from '../../functions/src/core/services';
import { DistrictBuilder } from './districtBuilder';
import { SAMPLE_PEOPLE, type SampleSchoolKey } from './samplePeople';
import { seedHistory } from './seedHistory';

const SCHOOLS = {
  elementary: { name: 'Cedar Ridge Elementary', grades: ['3', '2', '4', '1'], firstRoom: 15 },
  middle: { name: 'Harbor Point Middle School', grades: ['7', '6', '8'], firstRoom: 202 },
};

function addSamplePeople(
  district: DistrictBuilder,
  schoolKey: SampleSchoolKey | null,
  school: School | null,
): Promise<Account[]> {
  const people = SAMPLE_PEOPLE.filter((person) => person.schoolKey === schoolKey);
  return district.addAccounts(
    school,
    people.map((person) => person.account),
  );
}

async function seedSchool(district: DistrictBuilder, schoolKey: SampleSchoolKey): Promise<void> {
  const { name, grades, firstRoom } = SCHOOLS[schoolKey];
  const school = await district.addSchool({ name });
  const people = await addSamplePeople(district, schoolKey, school);
  const namedTeachers = people.filter((person) => person.room?.startsWith('Room'));
  // The first colleague has never signed in, and the second has no phone.
  const colleagues = await district.addAccounts(
    school,
    range(grades.length * 2 - namedTeachers.length).map((index) => ({
      room: `Room ${firstRoom + index}`,
      auth_user_id: index === 0 ? null : randomUUID(),
    })),
  );
  await district.addDevices(colleagues.slice(2));

  for (const [index, teacher] of [...namedTeachers, ...colleagues].entries()) {
    const grade = grades[Math.floor(index / 2)];
    const classGroup = await district.addClass(school, {
      name: `Grade ${grade}${index % 2 === 0 ? 'A' : 'B'}`,
      homeroom_staff_id: teacher.id,
      room: teacher.room,
    });
    await district.addStudents(
      classGroup,
      range(18 + (index % 5)).map(() => ({ grade })),
    );
  }
}

export async function seedSampleDistrict(services: ServerServices): Promise<void> {
  const district = await DistrictBuilder.create(services.db, { id: 'aldervalley' });
  await seedSchool(district, 'elementary');
  await seedSchool(district, 'middle');
  await addSamplePeople(district, null, null);
  await seedHistory(services, district);
}
