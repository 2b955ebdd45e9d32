import { createSelector } from '@reduxjs/toolkit';
import { isUnassigned } from '../../../domain/accounts/assignment';
import type { VisibleScope } from '../../../domain/accounts/permissions';
import type { ActionSetting } from '../../../domain/actions/actionSetting';
import { ACTION_TYPES } from '../../../domain/actions/actionType';
import type { School } from '../../../domain/schools/school';
import { sortByName } from '../../../domain/text';
import { listenToActionSettings, listenToSchools } from '../../api/schools';
import { createListCache } from '../listCache';
import type { Listener, RootState } from '../types';

export const schoolsCache = createListCache('schools', listenToSchools);
export const actionSettingsCache = createListCache('actionSettings', listenToActionSettings);

/** The schools that the account can see, by name; undefined until they have loaded. */
export const selectSchools = createSelector(
  [(state: RootState) => state.schools.lists.all?.rows],
  (schools) => schools && sortByName(schools, (school) => school.name),
);

export function selectSchool(state: RootState, schoolId: string | null): School | undefined {
  return selectSchools(state)?.find((school) => school.id === schoolId);
}

export function selectIsUnassigned(state: RootState): boolean {
  const { account } = state.session;
  return account !== null && isUnassigned(account, selectSchool(state, account.school_id));
}

/** One school's settings in the order of ACTION_TYPES; undefined until they have loaded. */
export const selectActionSettings = createSelector(
  [
    (state: RootState) => state.actionSettings.lists.all?.rows,
    (_state: RootState, schoolId: string) => schoolId,
  ],
  (settings, schoolId): ActionSetting[] | undefined =>
    settings
      ?.filter((setting) => setting.school_id === schoolId)
      .sort((a, b) => ACTION_TYPES.indexOf(a.type) - ACTION_TYPES.indexOf(b.type)),
);

export function createSchoolListeners(scope: VisibleScope): Listener[] {
  return [
    schoolsCache.createListener('all', scope),
    actionSettingsCache.createListener('all', scope),
  ];
}
