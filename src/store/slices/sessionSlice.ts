import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../../domain/accounts/account';
import type { RootState } from '../types';

export type SignOutReason = 'revoked' | 'expired';

interface SessionState {
  account: Account | null;
  /** The account that the outbox and the drafts belong to. It outlives an expired session. */
  dataOwnerId: string | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { account: null, dataOwnerId: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountReceived(_state, { payload: account }: PayloadAction<Account>) {
      return { account, dataOwnerId: account.id, signOutReason: null };
    },
    sessionExpired(state) {
      state.account = null;
      state.signOutReason = 'expired';
    },
    signedOut(_state, { payload: signOutReason }: PayloadAction<SignOutReason | null>) {
      return { ...initialState, signOutReason };
    },
  },
});

export const { accountReceived, sessionExpired, signedOut } = sessionSlice.actions;

/** The account's role or school changed, and with it what the account may read. */
export const accessChanged = createAction('session/accessChanged');

export function selectAccount(state: RootState): Account | null {
  return state.session.account;
}
