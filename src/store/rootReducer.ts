import { combineReducers, isAnyOf, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../services';
import { limitCacheSize } from './listCache';
import {
  deliveriesCache,
  receiptsCache,
  schoolStaffCache,
  statusesCache,
} from './slices/accountabilitySlice';
import { alertsSlice } from './slices/alertsSlice';
import { connectionSlice } from './slices/connectionSlice';
import { directorySlice } from './slices/directorySlice';
import { activeEventsSlice, recentEventsCache } from './slices/eventsSlice';
import { helpCallsCache } from './slices/helpCallsSlice';
import { messagesCache } from './slices/messagesSlice';
import { openEventsSlice } from './slices/openEventsSlice';
import { outboxSlice } from './slices/outboxSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { rollCallDraftsSlice } from './slices/rollCallDraftsSlice';
import { assignedRollCallsCache } from './slices/rollCallsSlice';
import { actionSettingsCache, schoolsCache } from './slices/schoolsSlice';
import { accessChanged, sessionExpired, sessionSlice, signedOut } from './slices/sessionSlice';
import { startSlice } from './slices/startSlice';
import { ownStatusCache } from './slices/statusSlice';
import { eventRollCallsCache, sightingsCache, studentsCache } from './slices/studentTallySlice';

/** The version of the persisted state. Raising it requires a migration from every earlier one. */
const STORAGE_VERSION = 1;

type SliceStorage = Pick<PersistConfig<object>, 'whitelist' | 'transforms' | 'throttle'> & {
  shouldReset: (action: UnknownAction) => boolean;
};

/** The person's own work, which survives an expired session. */
const OWN_DATA: SliceStorage = { shouldReset: signedOut.match };

/** Copies of server data, which are dropped when the account may no longer read them. */
const SERVER_DATA: SliceStorage = {
  shouldReset: isAnyOf(signedOut, sessionExpired, accessChanged),
};

/** AsyncStorage on Android holds 2 MB an entry and 6 MB in all, so the limits add up to less. */
function createCacheStorage(maxKilobytes: number): SliceStorage {
  return { ...SERVER_DATA, transforms: [limitCacheSize(maxKilobytes * 1000)], throttle: 200 };
}

const reducers = {
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  connection: connectionSlice.reducer,
  alerts: alertsSlice.reducer,
  start: startSlice.reducer,
  directory: directorySlice.reducer,
  schools: schoolsCache.reducer,
  actionSettings: actionSettingsCache.reducer,
  activeEvents: activeEventsSlice.reducer,
  recentEvents: recentEventsCache.reducer,
  openEvents: openEventsSlice.reducer,
  outbox: outboxSlice.reducer,
  rollCallDrafts: rollCallDraftsSlice.reducer,
  ownStatus: ownStatusCache.reducer,
  messages: messagesCache.reducer,
  helpCalls: helpCallsCache.reducer,
  assignedRollCalls: assignedRollCallsCache.reducer,
  schoolStaff: schoolStaffCache.reducer,
  statuses: statusesCache.reducer,
  receipts: receiptsCache.reducer,
  deliveries: deliveriesCache.reducer,
  eventRollCalls: eventRollCallsCache.reducer,
  sightings: sightingsCache.reducer,
  students: studentsCache.reducer,
};

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };

const SLICE_STORAGE: Record<keyof RootState, SliceStorage> = {
  session: OWN_DATA,
  preferences: OWN_DATA,
  connection: { shouldReset: () => false, whitelist: ['clockOffsetMs'] },
  alerts: OWN_DATA,
  start: { ...OWN_DATA, whitelist: ['pending'] },
  directory: SERVER_DATA,
  schools: createCacheStorage(200),
  actionSettings: createCacheStorage(200),
  activeEvents: SERVER_DATA,
  recentEvents: createCacheStorage(300),
  openEvents: { ...SERVER_DATA, whitelist: [] },
  outbox: { ...OWN_DATA, whitelist: ['items', 'installationId', 'sentSightings'] },
  rollCallDrafts: OWN_DATA,
  ownStatus: createCacheStorage(20),
  messages: createCacheStorage(200),
  helpCalls: createCacheStorage(100),
  assignedRollCalls: createCacheStorage(800),
  schoolStaff: createCacheStorage(150),
  statuses: createCacheStorage(800),
  receipts: createCacheStorage(150),
  deliveries: createCacheStorage(100),
  eventRollCalls: createCacheStorage(700),
  sightings: createCacheStorage(100),
  students: createCacheStorage(400),
};

/** Each slice has its own storage key, so a large cache cannot take the outbox down with it. */
export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  const persistedReducers = mapValues(SLICE_STORAGE, ({ shouldReset, ...options }, key) => {
    const reducer = reducers[key] as Reducer<object>;
    // With a timeout, redux-persist answers a slow read by overwriting the stored state.
    const config = { ...options, key, storage, version: STORAGE_VERSION, timeout: 0 };
    return persistReducer<object, UnknownAction>(config, (state, action) =>
      reducer(shouldReset(action) ? undefined : state, action),
    );
  });
  return combineReducers(persistedReducers as unknown as typeof reducers);
}
