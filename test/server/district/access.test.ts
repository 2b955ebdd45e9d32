import { describe, expect, test } from 'vitest';
import { districtCallable } from '../../../domain/district/districtCallable';
import { describeCallableAccess } from '../support/callableAccess';
import { createDistrictFixture, server } from './districtFixture';
import {
  createAccountRequest,
  createClassRequest,
  createSchoolRequest,
  createStudentRequest,
} from './requests';

function allowDistrictAdmin(createInput) {
  return { allowed: ['districtAdmin'], createInput };
}

const accountOperation = allowDistrictAdmin(async ({ district, school }) => ({
  id: (await district.addAccount(school)).id,
  role: 'district_admin',
}));
const classOperation = allowDistrictAdmin(({ district, school }) => district.addClass(school));

describeCallableAccess(server, districtCallable, {
  // It takes no existing id: each district administrator creates a school in their own district.
  createSchool: {
    allowed: ['districtAdmin', 'otherDistrictAdmin'],
    createInput: () => createSchoolRequest(),
  },
  updateSchool: allowDistrictAdmin(({ school }) => ({ id: school.id, name: 'Renamed' })),
  createAccount: allowDistrictAdmin(({ school }) => createAccountRequest(school)),
  updateAccount: accountOperation,
  resetSignIn: accountOperation,
  deleteAccount: accountOperation,
  updateAction: allowDistrictAdmin(({ school }) => ({
    school_id: school.id,
    type: 'hold',
    enabled: false,
  })),
  copyActions: allowDistrictAdmin(({ school, otherSchool }) => ({
    school_id: school.id,
    types: ['hold'],
    target_school_ids: [otherSchool.id],
  })),
  createClass: allowDistrictAdmin(({ school }) => createClassRequest(school)),
  updateClass: classOperation,
  deleteClass: classOperation,
  createStudent: allowDistrictAdmin(async ({ district, school }) =>
    createStudentRequest(await district.addClass(school)),
  ),
  updateStudent: allowDistrictAdmin(async ({ district, school }) => {
    const [student] = await district.addStudents(await district.addClass(school), [{}]);
    return { id: student.id, active: false };
  }),
});

async function createDistrictWithRoster() {
  const fixture = await createDistrictFixture();
  const classGroup = await fixture.district.addClass(fixture.school);
  const [student] = await fixture.district.addStudents(classGroup, [{}]);
  return { ...fixture, classGroup, student };
}

describe('a request that contains an id of another district is refused', async () => {
  const own = await createDistrictWithRoster();
  const other = await createDistrictWithRoster();
  const createCopyRequest = (source, target) => ({
    school_id: source.id,
    types: ['hold'],
    target_school_ids: [target.id],
  });

  test.each([
    ['createSchool', 'id', createSchoolRequest({ id: other.school.id })],
    ['createAccount', 'id', createAccountRequest(own.school, { id: other.teacher.id })],
    ['updateAccount', 'school_id', { id: own.teacher.id, school_id: other.school.id }],
    ['copyActions', 'school_id', createCopyRequest(other.school, own.school)],
    ['copyActions', 'target_school_ids', createCopyRequest(own.school, other.school)],
    ['createClass', 'id', createClassRequest(own.school, { id: other.classGroup.id })],
    [
      'createClass',
      'homeroom_staff_id',
      createClassRequest(own.school, { homeroom_staff_id: other.director.id }),
    ],
    [
      'updateClass',
      'homeroom_staff_id',
      { id: own.classGroup.id, homeroom_staff_id: other.teacher.id },
    ],
    ['deleteClass', 'id', { id: other.classGroup.id, school_id: own.school.id }],
    ['createStudent', 'id', createStudentRequest(own.classGroup, { id: other.student.id })],
    [
      'createStudent',
      'class_ids',
      createStudentRequest(own.classGroup, { class_ids: [other.classGroup.id] }),
    ],
    ['updateStudent', 'school_id', { id: own.student.id, school_id: other.school.id }],
    ['updateStudent', 'class_ids', { id: own.student.id, class_ids: [other.classGroup.id] }],
  ])('%s: %s', async (operation, _field, input) => {
    await expect(own.call(operation, input)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
