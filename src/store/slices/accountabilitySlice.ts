import { createSelector } from '@reduxjs/toolkit';
import { getSchoolScope } from '../../../domain/accounts/permissions';
import type { SafetyEvent } from '../../../domain/events/event';
import { buildAccountabilityRows } from '../../../domain/status/accountability';
import { listenToSchoolStaff, type StaffMember } from '../../api/accounts';
import { getEventScope } from '../../api/eventScope';
import { listenToDeliveries, listenToReceipts } from '../../api/receipts';
import { listenToStatuses } from '../../api/statuses';
import { createListCache } from '../listCache';
import type { Listener, RootState } from '../types';

export const schoolStaffCache = createListCache('schoolStaff', listenToSchoolStaff);
export const statusesCache = createListCache('statuses', listenToStatuses);
export const receiptsCache = createListCache('receipts', listenToReceipts);
export const deliveriesCache = createListCache('deliveries', listenToDeliveries);

export function selectSchoolStaff(state: RootState, event: SafetyEvent): StaffMember[] | undefined {
  return state.schoolStaff.lists[event.school_id]?.rows;
}

/** Undefined until both the staff and their statuses have loaded. */
export const selectAccountabilityRows = createSelector(
  [
    selectSchoolStaff,
    (state: RootState, event: SafetyEvent) => state.statuses.lists[event.id]?.rows,
  ],
  (staff, statuses) => staff && statuses && buildAccountabilityRows(staff, statuses),
);

export function createAccountabilityListeners(event: SafetyEvent): Listener[] {
  const scope = getEventScope(event);
  return [
    statusesCache.createListener(event.id, scope),
    schoolStaffCache.createListener(event.school_id, getSchoolScope(event)),
    receiptsCache.createListener(event.id, scope),
    deliveriesCache.createListener(event.id, scope),
  ];
}
