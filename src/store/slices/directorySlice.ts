import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DirectoryEntry } from '../../../domain/accounts/directory';
import { listenToDirectoryEntry } from '../../api/accounts';
import type { Unsubscribe } from '../../services';
import type { AppThunk, RootState } from '../types';
import { checkSession } from './connectionSlice';

const MAX_ENTRY_COUNT = 1_000;

const adapter = createEntityAdapter<DirectoryEntry>();

export const directorySlice = createSlice({
  name: 'directory',
  initialState: adapter.getInitialState(),
  reducers: {
    entryReceived(state, { payload }: PayloadAction<DirectoryEntry>) {
      adapter.upsertOne(state, payload);
      adapter.removeMany(state, state.ids.slice(0, -MAX_ENTRY_COUNT));
    },
  },
});

export function selectDirectoryEntry(state: RootState, id: string): DirectoryEntry | undefined {
  return state.directory.entities[id];
}

export function watchDirectoryEntry(accountId: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { backend }) =>
    listenToDirectoryEntry(backend, accountId, {
      onData: (entry) => {
        if (entry) dispatch(directorySlice.actions.entryReceived(entry));
      },
      // When a revocation fails this listener first, the account's own may never hear of it.
      onError: () => void dispatch(checkSession()),
    });
}
