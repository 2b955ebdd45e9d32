import type { VisibleScope } from '../../domain/accounts/permissions';
import { actionSettingsCollection, type ActionSetting } from '../../domain/actions/actionSetting';
import { schoolsCollection, type School } from '../../domain/schools/school';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import {
  buildQuery,
  getDocumentRef,
  listenToDocument,
  listenToQuery,
  type Observer,
} from './documents';

export function listenToSchools(
  backend: Backend,
  { district_id, school_id }: VisibleScope,
  observer: Observer<School[]>,
): Unsubscribe {
  if (school_id === undefined) {
    return listenToQuery(buildQuery(backend, schoolsCollection, { district_id }), observer);
  }
  return listenToDocument(getDocumentRef(backend, schoolsCollection, school_id), {
    ...observer,
    onData: (school) => observer.onData(school ? [school] : []),
  });
}

export function listenToActionSettings(
  backend: Backend,
  scope: VisibleScope,
  observer: Observer<ActionSetting[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, actionSettingsCollection, scope), observer);
}
