import { describe, expect, test } from 'vitest';
import {
  actionSettingsCollection,
  getActionSettingId,
} from '../../../domain/actions/actionSetting';
import { eventsCollection } from '../../../domain/events/event';
import { createDistrictFixture, db } from './districtFixture';
import { createSchoolRequest } from './requests';

const getSetting = (school, type) =>
  db.get(actionSettingsCollection, getActionSettingId(school.id, type));

describe('schools', () => {
  test('a new school has six actions, all off', async () => {
    const { call } = await createDistrictFixture();
    const request = createSchoolRequest();

    await call('createSchool', request);

    expect(
      await db.find(actionSettingsCollection, { school_id: request.id, enabled: false }),
    ).toHaveLength(6);
  });

  test('a repeated create keeps the school’s actions', async () => {
    const { school, call } = await createDistrictFixture();

    await call('createSchool', school);

    expect((await getSetting(school, 'hold')).enabled).toBe(true);
  });

  test.each([
    ['timezone', 'Mars/Olympus'],
    ['name', 'cedar ridge  elementary'],
    ['name', '   '],
  ])('%s "%s" is refused with its field', async (field, value) => {
    const { call } = await createDistrictFixture();

    await expect(
      call('createSchool', createSchoolRequest({ [field]: value })),
    ).rejects.toMatchObject({ details: { field } });
  });

  test('a school cannot be deactivated during an event', async () => {
    const { district, school, teacher, call } = await createDistrictFixture();
    await district.addEvent(teacher);

    await expect(call('updateSchool', { id: school.id, active: false })).rejects.toThrow(
      'End it first',
    );
  });
});

describe('actions', () => {
  test('disabling and rewriting a type leaves its running event unchanged', async () => {
    const { district, school, teacher, call } = await createDistrictFixture();
    const event = await district.addEvent(teacher);

    await call('updateAction', {
      school_id: school.id,
      type: 'lockdown',
      enabled: false,
      procedure_text: 'Retired.',
    });

    expect((await getSetting(school, 'lockdown')).enabled).toBe(false);
    expect(await db.get(eventsCollection, event.id)).toEqual(event);
  });

  test('a procedure holds up to 2,000 characters', async () => {
    const { school, call } = await createDistrictFixture();
    const saveProcedure = (length) =>
      call('updateAction', {
        school_id: school.id,
        type: 'hold',
        procedure_text: 'x'.repeat(length),
      });

    await saveProcedure(2000);

    await expect(saveProcedure(2001)).rejects.toThrow('up to 2,000 characters');
  });

  test('a copy replaces only the chosen types at the chosen schools', async () => {
    const { district, school, call } = await createDistrictFixture();
    const [target, unselected] = [await district.addSchool(), await district.addSchool()];
    const fields = { enabled: false, procedure_text: 'Stay put.', drill_allowed_roles: ['staff'] };
    await call('updateAction', { school_id: school.id, type: 'hold', ...fields });
    await call('updateAction', { school_id: school.id, type: 'secure', ...fields });

    await call('copyActions', {
      school_id: school.id,
      types: ['hold'],
      target_school_ids: [target.id],
    });

    expect(await getSetting(target, 'hold')).toMatchObject({ ...fields, school_id: target.id });
    expect((await getSetting(target, 'secure')).enabled).toBe(true);
    expect((await getSetting(unselected, 'hold')).enabled).toBe(true);
  });
});
