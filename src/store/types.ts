import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices, Unsubscribe } from '../services';
import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkServices extends AppServices {
  /** Resolves once `sliceName` is on disk, and rejects if it could not be written. */
  flushSlice: (sliceName: keyof RootState) => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A subscription. It runs for as long as a listener with its `key` is required. */
export interface Listener {
  key: string;
  start: AppThunk<Unsubscribe>;
}
