import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPayload } from '../../../domain/push/pushGateway';
import type { AppThunk } from '../types';
import { selectIsQuiet } from './eventsSlice';

const MAX_ID_COUNT = 200;

interface AlertsState {
  /** The notification ids that have been sounded, or deliberately kept silent. */
  soundedIds: string[];
  /** The events for which a receipt has been queued. */
  seenEventIds: string[];
}

const initialState: AlertsState = { soundedIds: [], seenEventIds: [] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertSounded(state, { payload }: PayloadAction<string>) {
      state.soundedIds = [...state.soundedIds, payload].slice(-MAX_ID_COUNT);
    },
    eventSeen(state, { payload }: PayloadAction<string>) {
      state.seenEventIds = [...state.seenEventIds, payload].slice(-MAX_ID_COUNT);
    },
  },
});

export const { eventSeen } = alertsSlice.actions;

export type Alert = Pick<PushPayload, 'notificationId' | 'kind' | 'isDrill' | 'sound'>;

/** Sounds `alert` once, whether its push or its listener update arrives first. */
export function soundAlert({ notificationId, kind, isDrill, sound }: Alert): AppThunk {
  return (dispatch, getState, services) => {
    if (getState().alerts.soundedIds.includes(notificationId)) return;
    dispatch(alertsSlice.actions.alertSounded(notificationId));
    // A push that was sent just before a Lockdown began still carries its sound.
    const isSuppressed = selectIsQuiet(getState()) && (kind !== 'start' || isDrill);
    if (sound && !isSuppressed) services.sound.play(sound);
  };
}
