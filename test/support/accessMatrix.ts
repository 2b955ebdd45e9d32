import { DistrictBuilder } from '../../dev/sample/districtBuilder';
import { createLinked } from './testSchool';

/** `owner` is the staff member whom the documents under test belong to. */
export const ADMINISTRATORS = ['schoolAdmin', 'districtAdmin'];
export const PARTICIPANTS = ['owner', 'staff', 'responder', ...ADMINISTRATORS];
export const DISTRICT_MEMBERS = [
  ...PARTICIPANTS,
  'otherSchoolStaff',
  'otherSchoolAdmin',
  'unassignedAdmin',
];
export const ENABLED_CALLERS = [
  ...DISTRICT_MEMBERS,
  'otherDistrictStaff',
  'otherDistrictSchoolAdmin',
  'otherDistrictAdmin',
];
export const CALLER_NAMES = [...ENABLED_CALLERS, 'disabledAdmin', 'unapproved', 'signedOut'];

/** One school, and a caller for each relation that someone can have to it. */
export async function createAccessFixture(db) {
  const district = await DistrictBuilder.create(db);
  const otherDistrict = await DistrictBuilder.create(db);
  const school = await district.addSchool();
  const otherSchool = await district.addSchool({ name: 'Harbor Point Middle School' });
  const otherDistrictSchool = await otherDistrict.addSchool();
  const addCaller = (builder, callerSchool, overrides = {}) =>
    builder.addAccount(callerSchool, createLinked(overrides));

  const callers = {
    owner: await addCaller(district, school),
    staff: await addCaller(district, school),
    responder: await addCaller(district, school, { is_responder: true }),
    schoolAdmin: await addCaller(district, school, { role: 'school_admin' }),
    districtAdmin: await addCaller(district, null, { role: 'district_admin' }),
    otherSchoolStaff: await addCaller(district, otherSchool, { is_responder: true }),
    otherSchoolAdmin: await addCaller(district, otherSchool, { role: 'school_admin' }),
    unassignedAdmin: await addCaller(district, null, { role: 'school_admin' }),
    otherDistrictStaff: await addCaller(otherDistrict, otherDistrictSchool),
    otherDistrictSchoolAdmin: await addCaller(otherDistrict, otherDistrictSchool, {
      role: 'school_admin',
    }),
    otherDistrictAdmin: await addCaller(otherDistrict, null, { role: 'district_admin' }),
    disabledAdmin: await addCaller(district, school, { role: 'district_admin', enabled: false }),
    unapproved: createLinked({ id: 'unapproved' }),
    signedOut: null,
  };
  return { district, otherDistrict, school, otherSchool, otherDistrictSchool, callers };
}
