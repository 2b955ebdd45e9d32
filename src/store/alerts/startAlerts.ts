import { getAlertStyle } from '../../../domain/notifications/alertStyle';
import { getNotificationId } from '../../../domain/notifications/notice';
import type { Occurrence } from '../../../domain/notifications/occurrences';
import {
  getLockdownSchoolIds,
  NOTIFICATION_TTL_SECONDS,
} from '../../../domain/notifications/pushPlan';
import { toRecipient } from '../../../domain/push/device';
import type { Unsubscribe } from '../../services';
import { soundAlert } from '../slices/alertsSlice';
import { selectActiveEvents } from '../slices/eventsSlice';
import type { AppStore, AppThunk } from '../types';
import { selectOccurrences } from './selectOccurrences';

function soundOccurrence(notificationId: string, occurrence: Occurrence): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { account } = getState().session;
    const { foregroundSince, clockOffsetMs } = getState().connection;
    if (!account || foregroundSince === null || occurrence.occurredAt === null) return;
    // What happened before the app opened was announced by its push. Sounding it again on opening
    // would give away someone who is hiding.
    const earliestTime = Math.max(foregroundSince, getTime() - NOTIFICATION_TTL_SECONDS * 1000);
    if (occurrence.occurredAt < earliestTime + clockOffsetMs) return;

    const lockdownSchoolIds = getLockdownSchoolIds(selectActiveEvents(getState()));
    const style = getAlertStyle(occurrence, toRecipient(account), lockdownSchoolIds);
    if (!style) return;
    const { kind, event } = occurrence;
    dispatch(soundAlert({ notificationId, kind, isDrill: event.is_drill, sound: style.sound }));
  };
}

/** Alerts from the listeners, so that an open app does not depend on pushes. */
export function startAlerts(store: AppStore): Unsubscribe {
  let occurrences: Occurrence[] = [];
  let knownIds = new Set<string>();

  return store.subscribe(() => {
    if (selectOccurrences(store.getState()) === occurrences) return;
    occurrences = selectOccurrences(store.getState());
    const entries = occurrences
      .filter(({ occurredAt }) => occurredAt !== null)
      .map((occurrence) => ({
        id: getNotificationId(occurrence.kind, occurrence.key),
        occurrence,
      }));
    const newEntries = entries.filter(({ id }) => !knownIds.has(id));
    knownIds = new Set(entries.map(({ id }) => id));
    // Each alarm replaces the one before, so the event with the highest priority goes last.
    for (const { id, occurrence } of newEntries.reverse()) {
      store.dispatch(soundOccurrence(id, occurrence));
    }
  });
}
