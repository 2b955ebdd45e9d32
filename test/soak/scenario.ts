import { delay, partition, range, retry } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { DistrictBuilder } from '../../dev/sample/districtBuilder';
import { COUNTDOWN_MS } from '../../domain/events/countdown';
import { EMPTY_DETAILS } from '../../domain/events/eventDetails';
import { rollCallsCallable } from '../../domain/rollCalls/rollCallsCallable';
import { pendingNotificationsCollection } from '../../functions/src/notifications/pendingNotification';
import { callFunction } from '../../src/api/callFunction';
import { reconnectToServer } from '../../src/store/slices/connectionSlice';
import { selectActiveRealEvent } from '../../src/store/slices/eventsSlice';
import { selectOpenRollCalls } from '../../src/store/slices/rollCallsSlice';
import { dismissStart, startAction } from '../../src/store/start/startActions';
import { LINK_MODES } from '../support/simulation/faultyLink';
import { startFunctionsHost } from '../support/simulation/functionsHost';
import { SimulatedPhone } from '../support/simulation/simulatedPhone';
import { createLinked, createOverrides } from '../support/testSchool';
import { waitUntil } from '../support/waitUntil';
import { createFaultyPushSender } from './faultyPushSender';
import { createRandom } from './random';
import { simulateStaffMember } from './staffSimulation';

const TIMEOUT_MS = 10 * 60_000;
const CLOCK_SKEWS_MS = [-600_000, 0, 600_000];
const LISTENING_APP_COUNT = 10;
const SMALL_SCHOOL_STAFF_COUNT = 20;

async function seedSchool(district, index, staffCount) {
  const school = await district.addSchool({ name: `School ${index + 1}` });
  const staff = await district.addAccounts(
    school,
    createOverrides(staffCount, (staffIndex) =>
      createLinked({ role: staffIndex === 0 ? 'school_admin' : 'staff' }),
    ),
  );
  const [iosStaff, androidStaff] = partition(staff, (account) => staff.indexOf(account) % 2 === 0);
  await district.addDevices(iosStaff);
  await district.addDevices(androidStaff, { platform: 'android' });
  return { school, staff };
}

async function seedClasses(district, { school, staff }, { classCount, classSize }) {
  const assignments = [];
  for (const [index, teacher] of staff.slice(1, classCount + 1).entries()) {
    const classGroup = await district.addClass(school, { name: `Class ${index + 1}` });
    await district.addStudents(classGroup, createOverrides(classSize));
    assignments.push({ class_id: classGroup.id, assigned_to: teacher.id });
  }
  return assignments;
}

/** Starts `type` with a fault that begins just before the deadline. Resolves to what the app shows. */
async function startThroughFault(phone, type, random) {
  const school_id = phone.account.school_id;
  phone.store.dispatch(startAction({ school_id, type, is_drill: false, details: EMPTY_DETAILS }));
  await delay(COUNTDOWN_MS - 500);
  phone.setLinkMode(random.pickItem(LINK_MODES));
  await delay(500 + random.drawFraction() * 5_000);
  phone.setLinkMode('up');
  await waitUntil(
    'a start is answered',
    () => {
      const { pending, activity } = phone.state.start;
      // The person presses Start again if an overloaded emulator lets the start lapse.
      const hasLapsed = pending.result
        ? pending.result.status === 'expired'
        : activity === 'stopped';
      if (!hasLapsed) return pending.result;
      phone.store.dispatch(dismissStart());
      phone.store.dispatch(startAction(pending.request));
      return false;
    },
    TIMEOUT_MS,
  );
  const { result } = phone.state.start.pending;
  phone.store.dispatch(dismissStart());
  return result;
}

/** A busy emulator can skip a listener, so an app that stays behind is brought to the foreground. */
function waitUntilShown(description, phones, isShown) {
  async function reloadStaleApps() {
    await delay(5_000);
    const stalePhones = phones.filter((phone) => !isShown(phone));
    for (const { store } of stalePhones) store.dispatch(reconnectToServer());
    return stalePhones.length === 0;
  }
  return waitUntil(`every app shows ${description}`, reloadStaleApps, TIMEOUT_MS);
}

/** Every school shelters at once while the first also locks down, talks and takes roll. */
export async function runScenario(devServices, size, seed: string) {
  const push = createFaultyPushSender();
  const services = { ...devServices, push };
  const { db } = services;
  const district = await DistrictBuilder.create(db);
  const host = startFunctionsHost(services, district.id, 2);
  const schools = await Promise.all(
    range(size.schoolCount).map((index) =>
      seedSchool(district, index, index === 0 ? size.staffCount : SMALL_SCHOOL_STAFF_COUNT),
    ),
  );
  const [mainSchool] = schools;
  const assignments = await seedClasses(district, mainSchool, size);

  const phones = new Map();
  /** Opens the apps of `accounts` that are not open yet. */
  async function openApps(accounts) {
    for (const account of accounts.filter((candidate) => !phones.has(candidate))) {
      const phone = await SimulatedPhone.create(
        services.auth,
        host,
        account,
        CLOCK_SKEWS_MS[phones.size % 3],
      );
      await waitUntil('an app has loaded', () => phone.state.recentEvents.lists.ended);
      phones.set(account, phone);
    }
    return accounts.map((account) => phones.get(account));
  }

  const shelterPhones = await openApps(schools.flatMap(({ staff }) => staff.slice(1, 3)));
  const lockdownPhones = await openApps(mainSchool.staff.slice(3, 6));

  const starts = [
    ...shelterPhones.map((phone) => ({
      phone,
      type: 'shelter',
    })),
    ...lockdownPhones.map((phone) => ({ phone, type: 'lockdown' })),
  ];
  const startResults = await Promise.all(
    starts.map(({ phone, type }, index) =>
      startThroughFault(phone, type, createRandom(`${seed}/start/${index}`)),
    ),
  );
  console.log(`${starts.length} starts are answered.`);

  const mainPhones = await openApps(mainSchool.staff);
  const selectLockdown = (phone) =>
    selectActiveRealEvent(phone.state, mainSchool.school.id, 'lockdown');
  await waitUntilShown('the Lockdown', mainPhones, selectLockdown);
  const lockdown = selectLockdown(mainPhones[0]);
  console.log(`${phones.size} apps are open.`);

  await mainPhones[0].store.dispatch((_dispatch, _getState, { backend }) =>
    retry(
      () =>
        callFunction(
          backend,
          rollCallsCallable,
          'start',
          { request_id: randomUUID(), event_id: lockdown.id, assignments },
          TIMEOUT_MS,
        ),
      3,
    ),
  );
  const teacherPhones = mainPhones.slice(1, size.classCount + 1);
  await waitUntilShown(
    'its roll call',
    teacherPhones,
    ({ state }) => selectOpenRollCalls(state).length > 0,
  );

  // The emulator reruns every listener's query on each write, and cannot keep up with them all.
  for (const { link } of mainPhones.slice(LISTENING_APP_COUNT)) link.stallListeners();
  const entries = await Promise.all(
    mainPhones.map(async (phone, index) => {
      const entered = await simulateStaffMember(
        phone,
        lockdown,
        createRandom(`${seed}/staff/${index}`),
        size,
      );
      phone.setLinkMode('up');
      phone.store.dispatch(reconnectToServer());
      await phone.waitUntilOutboxSettles(TIMEOUT_MS);
      return entered;
    }),
  );
  console.log('Every outbox has settled.');

  await waitUntil(
    'every trigger and notification is done',
    async () => {
      await delay(2_000);
      return (
        host.isIdle() &&
        (await db.find(pendingNotificationsCollection, { state: 'pending' })).length === 0
      );
    },
    TIMEOUT_MS,
  );
  return { db, schools, lockdown, startResults, entries, deliveries: push.deliveries };
}
