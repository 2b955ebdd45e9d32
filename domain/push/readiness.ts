import { groupBy, keyBy, maxBy } from 'es-toolkit';
import type { Account } from '../accounts/account';
import { isParticipant } from '../accounts/permissions';
import type { ActionSetting } from '../actions/actionSetting';
import type { ClassGroup } from '../schools/roster';
import type { School } from '../schools/school';
import { sortByName } from '../text';
import type { Device, DevicePlatform } from './device';
import { findReachGap, isUnreachable, type ReachGap } from './reachGap';

export interface PersonReadiness extends Pick<Account, 'id' | 'email' | 'school_id' | 'role'> {
  name: string;
  gap: ReachGap;
  /** When the app last refreshed any of the person's Device rows. */
  last_opened_at: number | null;
}

export interface SchoolReadiness extends Pick<School, 'id' | 'name'> {
  staff_count: number;
  unreachable_count: number;
  has_administrator: boolean;
  has_enabled_action: boolean;
}

type UnstaffedClass = Pick<ClassGroup, 'id' | 'name' | 'school_id' | 'period'>;

/** Covers enabled accounts, active schools and active classes. Every list is sorted by name. */
export interface ReadinessReport {
  checked_at: number;
  unconfigured_platforms: DevicePlatform[];
  staff_count: number;
  /** Only the people who have a gap. */
  people: PersonReadiness[];
  schools: SchoolReadiness[];
  unstaffed_classes: UnstaffedClass[];
}

interface ReadinessRecords {
  schools: School[];
  accounts: Account[];
  devices: Device[];
  actionSettings: ActionSetting[];
  classGroups: ClassGroup[];
  unconfiguredPlatforms: DevicePlatform[];
}

function listPeopleWithGaps(records: ReadinessRecords, now: number): PersonReadiness[] {
  const devicesByAccountId = groupBy(records.devices, (device) => device.account_id);
  return records.accounts.flatMap((account) => {
    const { id, display_name: name, email, school_id, role } = account;
    const devices = devicesByAccountId[id] ?? [];
    const gap = findReachGap(account, devices, records.unconfiguredPlatforms, now);
    const last_opened_at = maxBy(devices, (device) => device.updated_at)?.updated_at ?? null;
    return gap ? [{ id, name, email, school_id, role, gap, last_opened_at }] : [];
  });
}

function summarizeSchool(
  { id, name }: School,
  { accounts, actionSettings }: ReadinessRecords,
  people: PersonReadiness[],
): SchoolReadiness {
  const isAtSchool = (row: { school_id: string | null }): boolean => row.school_id === id;
  const staff = accounts.filter(isAtSchool);
  return {
    id,
    name,
    staff_count: staff.length,
    unreachable_count: people.filter(isAtSchool).filter(isUnreachable).length,
    has_administrator: staff.some((account) => account.role === 'school_admin'),
    has_enabled_action: actionSettings.filter(isAtSchool).some((setting) => setting.enabled),
  };
}

/** A class also has no staff once its homeroom teacher is disabled, deleted or moved away. */
function listUnstaffedClasses({ accounts, classGroups }: ReadinessRecords): UnstaffedClass[] {
  const accountsById = keyBy(accounts, (account) => account.id);
  return classGroups
    .filter((classGroup) => {
      const teacher = classGroup.homeroom_staff_id && accountsById[classGroup.homeroom_staff_id];
      return !teacher || !isParticipant(teacher, classGroup);
    })
    .map(({ id, name, school_id, period }) => ({ id, name, school_id, period }));
}

function dropInactiveRecords(records: ReadinessRecords): ReadinessRecords {
  const inactiveSchoolIds = new Set<string | null>(
    records.schools.filter((school) => !school.active).map((school) => school.id),
  );
  return {
    ...records,
    schools: records.schools.filter((school) => school.active),
    accounts: records.accounts.filter(
      ({ enabled, role, school_id }) =>
        enabled && (role === 'district_admin' || !inactiveSchoolIds.has(school_id)),
    ),
    classGroups: records.classGroups.filter(
      ({ active, school_id }) => active && !inactiveSchoolIds.has(school_id),
    ),
  };
}

export function buildReadinessReport(allRecords: ReadinessRecords, now: number): ReadinessReport {
  const records = dropInactiveRecords(allRecords);
  const people = listPeopleWithGaps(records, now);
  const schools = records.schools.map((school) => summarizeSchool(school, records, people));
  return {
    checked_at: now,
    unconfigured_platforms: records.unconfiguredPlatforms,
    staff_count: records.accounts.length,
    people: sortByName(people, ({ name }) => name),
    schools: sortByName(schools, ({ name }) => name),
    unstaffed_classes: sortByName(listUnstaffedClasses(records), ({ name }) => name),
  };
}

export function isSetupIncomplete(school: SchoolReadiness): boolean {
  return !school.has_administrator || !school.has_enabled_action;
}
