import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StartRequest, StartResult } from '../../../domain/events/countdown';

export interface PendingStart {
  request: StartRequest;
  /** When Start was pressed, on the device clock. */
  tappedAt: number;
  /** True from the first activate request until the server says that none took effect. */
  mayBeActive: boolean;
  /** The server's final answer. */
  result: StartResult | null;
  refusal: string | null;
}

export interface StartState {
  pending: PendingStart | null;
  /** Not persisted, so a restarted app never continues a start by itself. */
  activity: 'stopped' | 'starting' | 'cancelling';
  hasLastRequestFailed: boolean;
}

const initialState: StartState = {
  pending: null,
  activity: 'stopped',
  hasLastRequestFailed: false,
};

export const startSlice = createSlice({
  name: 'start',
  initialState,
  reducers: {
    startPressed(_state, { payload }: PayloadAction<Pick<PendingStart, 'request' | 'tappedAt'>>) {
      const pending = { ...payload, mayBeActive: false, result: null, refusal: null };
      return { pending, activity: 'starting', hasLastRequestFailed: false };
    },
    startUpdated(state, { payload }: PayloadAction<Partial<PendingStart> & { eventId: string }>) {
      const { eventId, ...changes } = payload;
      if (state.pending?.request.event_id !== eventId) return;
      Object.assign(state.pending, changes);
      // These answers keep the screen open, where the person may start again.
      if (changes.refusal || changes.result?.status === 'expired') state.activity = 'stopped';
    },
    activityChanged(state, { payload }: PayloadAction<StartState['activity']>) {
      state.activity = payload;
    },
    requestSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasLastRequestFailed = payload.hasFailed;
    },
    startCleared: () => initialState,
  },
});

export const { startPressed, startUpdated, activityChanged, requestSettled, startCleared } =
  startSlice.actions;
