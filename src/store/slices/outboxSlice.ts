import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isReplacedBy, type OutboxItem, type OutboxItemOf } from '../outbox/outboxItem';
import type { RootState } from '../types';

const MAX_SENT_SIGHTING_COUNT = 50;

interface OutboxState {
  /** In the order queued. */
  items: OutboxItem[];
  installationId: string | null;
  /** Staff cannot read sightings back, so the sent ones are kept here to be shown as sent. */
  sentSightings: OutboxItemOf<'sighting'>[];
  hasStorageFailed: boolean;
}

const initialState: OutboxState = {
  items: [],
  installationId: null,
  sentSightings: [],
  hasStorageFailed: false,
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items = [...state.items.filter((earlier) => !isReplacedBy(earlier, item)), item];
      if (item.kind === 'status') state.installationId = item.fields.installation_id;
    },
    itemSent(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter(({ id }) => id !== item.id);
      if (item.kind !== 'sighting') return;
      state.sentSightings = [...state.sentSightings, item].slice(-MAX_SENT_SIGHTING_COUNT);
    },
    /** A null `refusal` has the item sent again. */
    refusalChanged(state, { payload }: PayloadAction<Pick<OutboxItem, 'id' | 'refusal'>>) {
      const item = state.items.find(({ id }) => id === payload.id);
      if (item) item.refusal = payload.refusal;
    },
    itemDiscarded(state, { payload: itemId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== itemId);
    },
    storageSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
});

export const { itemQueued, itemSent, refusalChanged, itemDiscarded, storageSettled } =
  outboxSlice.actions;

/** What the person has entered and the server lacks. Receipts are the app's own, not theirs. */
export const selectUnsentItems = createSelector(
  [(state: RootState) => state.outbox.items],
  (items) => items.filter((item) => item.kind !== 'receipt'),
);
