import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { restartConnection } from '../../api/backend';
import { fetchServerTime } from '../../api/session';
import type { AppThunk, RootState } from '../types';

interface ConnectionState {
  /** False only when the operating system is sure that there is no network. */
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** Increases whenever requests in flight may be stuck on a dead connection. */
  reconnectCount: number;
  /** When the app last came to the foreground, on the device clock; null in the background. */
  foregroundSince: number | null;
  /** Server clock minus device clock. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
  reconnectCount: 0,
  foregroundSince: null,
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      // Reaching the server again overrules a system that still reports no network.
      if (payload && !state.isServerReachable) state.hasNetwork = true;
      state.isServerReachable = payload;
    },
    reconnectStarted(state) {
      state.reconnectCount += 1;
    },
    foregroundChanged(state, { payload }: PayloadAction<number | null>) {
      state.foregroundSince = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
});

const { reconnectStarted, foregroundChanged, clockOffsetMeasured } = connectionSlice.actions;
export const { networkChanged, serverReachabilityChanged } = connectionSlice.actions;

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.hasNetwork || !connection.isServerReachable;
}

/** Measures the clock offset. A revoked account is signed out as a side effect of the call. */
export function checkSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backend, getTime }) => {
    try {
      const serverTime = await fetchServerTime(backend);
      dispatch(clockOffsetMeasured(serverTime - getTime()));
    } catch {
      // The previous offset stays in use until the next reconnection.
    }
  };
}

/** Reloads every listener and resends the outbox without waiting for any backoff. */
export function reconnectToServer(): AppThunk {
  return (dispatch, getState, { backend }) => {
    if (getState().session.account === null) return;
    dispatch(reconnectStarted());
    restartConnection(backend).catch(console.warn);
    void dispatch(checkSession());
  };
}

export function setForegroundState(isForeground: boolean): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { foregroundSince } = getState().connection;
    dispatch(foregroundChanged(isForeground ? (foregroundSince ?? getTime()) : null));
  };
}
