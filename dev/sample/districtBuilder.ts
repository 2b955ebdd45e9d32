import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { accountLinksCollection, type Account } from '../../domain/accounts/account';
import { actionSettingsCollection, getActionSettingId } from '../../domain/actions/actionSetting';
import { ACTION_TYPES } from '../../domain/actions/actionType';
import type { Collection, Identified } from '../../domain/collection';
import {
  COUNTDOWN_MS,
  createCountdownEvent,
  startRequestSchema,
} from '../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../domain/events/event';
import { devicesCollection, toRecipient, type Device } from '../../domain/push/device';
import {
  classGroupsCollection,
  getStudentNameKeys,
  studentsCollection,
  type ClassGroup,
  type Student,
} from '../../domain/schools/roster';
import { districtsCollection, type District, type School } from '../../domain/schools/school';
import { normalizeForSearch } from '../../domain/text';
import { writeNewAccount } from '../../functions/src/accounts/accountWrites';
import { eventLocksCollection, getEventLockId } from '../../functions/src/alarm/eventLock';
import type { Batch, Database } from '../../functions/src/core/database';
import { computeSha256 } from '../../functions/src/core/hash';
import { writeNewSchool } from '../../functions/src/schools/schoolWrites';
import { generateName } from './names';

const BATCH_SIZE = 100;

/** Writes a district straight to Firestore, for the sample data and for tests. */
export class DistrictBuilder {
  private nameCount = 0;

  private constructor(
    readonly db: Database,
    readonly id: string,
  ) {}

  static async create(db: Database, overrides: Partial<District> = {}): Promise<DistrictBuilder> {
    const district = {
      id: randomUUID(),
      name: 'Alder Valley Schools',
      microsoft_tenant_id: null,
      created_at: Date.now(),
      ...overrides,
    };
    await db.createBatch().create(districtsCollection, district).commit();
    return new DistrictBuilder(db, district.id);
  }

  /** Adds a school with all six actions enabled. */
  async addSchool(overrides: Partial<School> = {}): Promise<School> {
    const school = {
      id: randomUUID(),
      district_id: this.id,
      name: 'Cedar Ridge Elementary',
      timezone: 'America/Chicago',
      active: true,
      ...overrides,
    };
    await this.writeInBatches([school], writeNewSchool);
    await this.writeInBatches([...ACTION_TYPES], (batch, type) =>
      batch.update(actionSettingsCollection, getActionSettingId(school.id, type), {
        enabled: true,
      }),
    );
    return school;
  }

  /** An account with an `auth_user_id` is also linked to that uid. */
  async addAccounts(school: School | null, overridesList: Partial<Account>[]): Promise<Account[]> {
    const accounts = overridesList.map((overrides): Account => {
      const { first_name, last_name } = generateName(this.nameCount++);
      return {
        id: randomUUID(),
        district_id: this.id,
        school_id: school?.id ?? null,
        email: `${normalizeForSearch(last_name)}${this.nameCount}@${this.id.slice(0, 13)}.example`,
        display_name: `${first_name} ${last_name}`,
        role: 'staff',
        is_responder: false,
        room: null,
        provider: overrides.auth_user_id ? 'google' : null,
        auth_user_id: null,
        enabled: true,
        source: 'manual',
        created_at: Date.now(),
        ...overrides,
      };
    });
    await this.writeInBatches(accounts, (batch, account) => {
      writeNewAccount(batch, account);
      if (account.auth_user_id === null) return;
      batch.set(accountLinksCollection, { id: account.auth_user_id, account_id: account.id });
    });
    return accounts;
  }

  async addAccount(school: School | null, overrides: Partial<Account> = {}): Promise<Account> {
    return (await this.addAccounts(school, [overrides]))[0] as Account;
  }

  /** Adds one phone for each of `accounts`. */
  addDevices(accounts: Account[], overrides: Partial<Device> = {}): Promise<Device[]> {
    const devices = accounts.map((account): Device => {
      const token = overrides.push_token ?? computeSha256(randomUUID());
      return {
        ...toRecipient(account),
        id: `${account.id}_${computeSha256(token)}`,
        push_token: token,
        platform: 'ios',
        app_version: '1.0.0',
        alerts_allowed: true,
        critical_allowed: true,
        updated_at: Date.now(),
        ...overrides,
      };
    });
    return this.addDocuments(devicesCollection, devices);
  }

  async addClass(school: School, overrides: Partial<ClassGroup> = {}): Promise<ClassGroup> {
    const classGroup = {
      id: randomUUID(),
      district_id: this.id,
      school_id: school.id,
      name: 'Grade 3A',
      homeroom_staff_id: null,
      period: null,
      room: null,
      source_id: null,
      active: true,
      ...overrides,
    };
    await this.addDocuments(classGroupsCollection, [classGroup]);
    return classGroup;
  }

  addStudents(classGroup: ClassGroup, overridesList: Partial<Student>[]): Promise<Student[]> {
    const students = overridesList.map((overrides): Student => {
      const student = {
        id: randomUUID(),
        district_id: this.id,
        school_id: classGroup.school_id,
        class_id: classGroup.id,
        class_ids: [classGroup.id],
        ...generateName(this.nameCount++),
        grade: null,
        source_id: null,
        active: true,
        ...overrides,
      };
      return { ...student, ...getStudentNameKeys(student) };
    });
    return this.addDocuments(studentsCollection, students);
  }

  /** Adds an active real Lockdown, unless `overrides` says otherwise. It notifies nobody. */
  async addEvent(starter: Account, overrides: Partial<SafetyEvent> = {}): Promise<SafetyEvent> {
    const { type = 'lockdown', school_id = starter.school_id } = overrides;
    const request = startRequestSchema.parse({
      event_id: randomUUID(),
      school_id,
      type,
      is_drill: false,
    });
    const settingId = getActionSettingId(request.school_id, type);
    const setting = await this.db.get(actionSettingsCollection, settingId);
    const activatedAt = overrides.activated_at ?? Date.now();
    const event: SafetyEvent = {
      ...createCountdownEvent(request, {
        district_id: this.id,
        started_by: starter.id,
        created_at: activatedAt - COUNTDOWN_MS,
        procedure_text: setting?.procedure_text ?? '',
        changed_from_ids: [],
      }),
      state: 'active',
      activated_at: activatedAt,
      alarm_count: 1,
      last_alarm_at: activatedAt,
      last_alarm_by: starter.id,
      ...overrides,
    };
    const batch = this.db.createBatch().create(eventsCollection, event);
    if (event.state === 'active' && !event.is_drill) {
      batch.create(eventLocksCollection, { id: getEventLockId(event), event_id: event.id });
    }
    await batch.commit();
    return event;
  }

  async addDocuments<Doc extends Identified>(
    collection: Collection<Doc>,
    documents: Doc[],
  ): Promise<Doc[]> {
    await this.writeInBatches(documents, (batch, document) => batch.set(collection, document));
    return documents;
  }

  private async writeInBatches<Item>(
    items: Item[],
    write: (batch: Batch, item: Item) => void,
  ): Promise<void> {
    for (const group of chunk(items, BATCH_SIZE)) {
      const batch = this.db.createBatch();
      group.forEach((item) => write(batch, item));
      await batch.commit();
    }
  }
}
