import { createSelector } from '@reduxjs/toolkit';
import { getAlertStyle } from '../../../domain/notifications/alertStyle';
import { getNotificationId } from '../../../domain/notifications/notice';
import {
  getLockdownSchoolIds,
  NOTIFICATION_TTL_SECONDS,
} from '../../../domain/notifications/pushPlan';
import { toRecipient } from '../../../domain/push/device';
import type { Unsubscribe } from '../../services';
import { soundAlert, type Alert } from '../slices/alertsSlice';
import { selectActiveEvents } from '../slices/eventsSlice';
import { selectAccount } from '../slices/sessionSlice';
import type { AppStore, AppThunk } from '../types';
import { selectOccurrences } from './selectOccurrences';

interface TimedAlert extends Alert {
  occurredAt: number;
}

const selectAlerts = createSelector(
  [selectOccurrences, selectAccount, selectActiveEvents],
  (occurrences, account, activeEvents): TimedAlert[] => {
    if (!account) return [];
    const lockdownSchoolIds = getLockdownSchoolIds(activeEvents);
    return occurrences.flatMap((occurrence) => {
      const { kind, key, event, occurredAt } = occurrence;
      const style = getAlertStyle(occurrence, toRecipient(account), lockdownSchoolIds);
      if (!style || occurredAt === null) return [];
      const notificationId = getNotificationId(kind, key);
      return [{ notificationId, kind, isDrill: event.is_drill, sound: style.sound, occurredAt }];
    });
  },
);

/**
 * What happened before the app opened was announced by its push. Sounding it again on opening
 * would give away someone who is hiding.
 */
function soundIfRecent(alert: TimedAlert): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { foregroundSince, clockOffsetMs } = getState().connection;
    if (foregroundSince === null) return;
    const earliestTime = Math.max(foregroundSince, getTime() - NOTIFICATION_TTL_SECONDS * 1000);
    if (alert.occurredAt >= earliestTime + clockOffsetMs) dispatch(soundAlert(alert));
  };
}

/** Alerts from the listeners, so that an open app does not depend on pushes. */
export function startAlerts(store: AppStore): Unsubscribe {
  let knownAlerts = selectAlerts(store.getState());
  return store.subscribe(() => {
    const alerts = selectAlerts(store.getState());
    if (alerts === knownAlerts) return;
    const knownIds = new Set(knownAlerts.map((alert) => alert.notificationId));
    knownAlerts = alerts;
    const newAlerts = alerts.filter((alert) => !knownIds.has(alert.notificationId));
    // Each alarm replaces the one before, so the event with the highest priority goes last.
    for (const alert of newAlerts.reverse()) store.dispatch(soundIfRecent(alert));
  });
}
