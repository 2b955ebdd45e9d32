import { describe, expect, test, vi } from 'vitest';
import { accountLinksCollection, accountsCollection } from '../../../domain/accounts/account';
import { directoryCollection, getStaffName } from '../../../domain/accounts/directory';
import { sessionCallable } from '../../../domain/accounts/sessionCallable';
import { devicesCollection } from '../../../domain/push/device';
import { classGroupsCollection } from '../../../domain/schools/roster';
import { createDistrictFixture, db, server } from './districtFixture';
import { createAccountRequest } from './requests';

const { auth } = server.services;
const findDevices = (account) => db.find(devicesCollection, { account_id: account.id });

describe('adding an account', () => {
  test('trims and lower-cases the email', async () => {
    const { school, call } = await createDistrictFixture();
    const request = createAccountRequest(school, { email: '  Nora.Quist@School.Example ' });

    await call('createAccount', request);

    expect((await db.get(accountsCollection, request.id)).email).toBe('nora.quist@school.example');
  });

  test('names the owner of a duplicate email', async () => {
    const { school, teacher, call } = await createDistrictFixture();
    const request = createAccountRequest(school, { email: teacher.email.toUpperCase() });

    await expect(call('createAccount', request)).rejects.toMatchObject({
      message: `${teacher.display_name} already uses ${teacher.email}.`,
      details: { field: 'email' },
    });
  });

  test('two simultaneous adds of one email make one account', async () => {
    const { school, call } = await createDistrictFixture();
    const first = createAccountRequest(school);
    const second = createAccountRequest(school, { email: first.email });

    const results = await Promise.allSettled([
      call('createAccount', first),
      call('createAccount', second),
    ]);

    expect(await db.find(accountsCollection, { email: first.email })).toHaveLength(1);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already-exists' } },
    ]);
  });

  test('a repeated request updates the account that the first made', async () => {
    const { school, call } = await createDistrictFixture();
    const request = createAccountRequest(school);
    await call('createAccount', request);

    await call('createAccount', { ...request, room: 'Gym' });

    expect(await db.find(accountsCollection, { email: request.email })).toMatchObject([
      { room: 'Gym' },
    ]);
  });
});

describe('editing an account', () => {
  test('leaves the fields that the request omits', async () => {
    const { teacher, call } = await createDistrictFixture();
    await call('updateAccount', { id: teacher.id, enabled: false });

    await call('updateAccount', { id: teacher.id, display_name: 'Maya Núñez' });

    expect(await db.get(accountsCollection, teacher.id)).toEqual({
      ...teacher,
      enabled: false,
      display_name: 'Maya Núñez',
    });
  });

  test('a new name reaches the directory and the search keys', async () => {
    const { teacher, call } = await createDistrictFixture();

    await call('updateAccount', { id: teacher.id, display_name: 'Maya Núñez' });

    expect(getStaffName(await db.get(directoryCollection, teacher.id))).toBe('Maya Núñez');
    expect(
      await db.find(accountsCollection, { id: teacher.id, last_first_key: 'nunez maya' }),
    ).toHaveLength(1);
  });

  test('a new role and team membership reach the devices', async () => {
    const { teacher, call } = await createDistrictFixture();
    const changes = { role: 'school_admin', is_responder: true };

    await call('updateAccount', { id: teacher.id, ...changes });

    expect(await findDevices(teacher)).toMatchObject([changes]);
  });

  test('disabling removes the devices', async () => {
    const { teacher, call } = await createDistrictFixture();

    await call('updateAccount', { id: teacher.id, enabled: false });

    expect(await findDevices(teacher)).toEqual([]);
  });

  test.each([
    ['resetSignIn', {}],
    ['updateAccount', { email: 'new.address@school.example' }],
  ])('%s %j ends the sign-in', async (operation, changes) => {
    const { teacher, call } = await createDistrictFixture();

    await call(operation, { id: teacher.id, ...changes });

    await expect(server.call(teacher, sessionCallable, 'check')).rejects.toThrow(
      'no longer has access',
    );
    expect((await db.get(accountsCollection, teacher.id)).auth_user_id).toBeNull();
    expect(await findDevices(teacher)).toEqual([]);
  });

  test.each([
    ['deleteAccount', {}],
    ['updateAccount', { email: 'new.address@school.example' }],
  ])('%s %j frees the old email', async (operation, changes) => {
    const { teacher, colleague, call } = await createDistrictFixture();
    await call(operation, { id: teacher.id, ...changes });

    await call('updateAccount', { id: colleague.id, email: teacher.email });

    expect((await db.get(accountsCollection, colleague.id)).email).toBe(teacher.email);
  });
});

describe('moving an account to another school', () => {
  async function moveNurse(changes = {}) {
    const { district, school, call } = await createDistrictFixture();
    const newSchool = await district.addSchool();
    const { id } = await district.addAccount(school, { is_responder: true, room: 'Clinic' });
    const classGroup = await district.addClass(school, { homeroom_staff_id: id });
    await call('updateAccount', { id, school_id: newSchool.id, ...changes });
    return {
      nurse: await db.get(accountsCollection, id),
      oldClass: await db.get(classGroupsCollection, classGroup.id),
    };
  }

  test('clears the team membership and the room', async () => {
    expect((await moveNurse()).nurse).toMatchObject({ is_responder: false, room: null });
  });

  test('keeps a team membership that is set again', async () => {
    expect((await moveNurse({ is_responder: true })).nurse.is_responder).toBe(true);
  });

  test('removes it from the classes of the old school', async () => {
    expect((await moveNurse()).oldClass.homeroom_staff_id).toBeNull();
  });
});

describe('deleting an account', () => {
  test('leaves only a directory entry that reads "Former staff"', async () => {
    const { district, school, teacher, call } = await createDistrictFixture();
    await district.addClass(school, { homeroom_staff_id: teacher.id });
    await auth.createUser({ uid: teacher.auth_user_id });

    await call('deleteAccount', { id: teacher.id });

    expect(getStaffName(await db.get(directoryCollection, teacher.id))).toBe('Former staff');
    expect(await db.get(accountsCollection, teacher.id)).toBeUndefined();
    expect(await db.get(accountLinksCollection, teacher.auth_user_id)).toBeUndefined();
    expect(await findDevices(teacher)).toEqual([]);
    expect(await db.find(classGroupsCollection, { homeroom_staff_id: teacher.id })).toEqual([]);
    await expect(auth.getUser(teacher.auth_user_id)).rejects.toThrow('no user record');
  });

  test('a retry removes the Auth user that the first call could not', async () => {
    const { teacher, call } = await createDistrictFixture();
    await auth.createUser({ uid: teacher.auth_user_id });
    vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable.'));
    await expect(call('deleteAccount', { id: teacher.id })).rejects.toThrow('unavailable');

    await call('deleteAccount', { id: teacher.id });

    await expect(auth.getUser(teacher.auth_user_id)).rejects.toThrow('no user record');
  });
});
