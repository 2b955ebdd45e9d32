import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import type { Marks } from '../../../domain/rollCalls/marks';
import type { RollCall } from '../../../domain/rollCalls/rollCall';
import { filterItems, type OutboxItemOf } from '../outbox/outboxItem';
import { queueWrite, saveSlice } from '../outbox/queueWrite';
import type { AppThunk, RootState } from '../types';
import { itemSent } from './outboxSlice';

interface Draft {
  /** A copy, so that the draft does not depend on a cache or on staying assigned. */
  rollCall: RollCall;
  marks: Marks;
}

interface RollCallDraftsState {
  byId: Record<string, Draft>;
}

const initialState: RollCallDraftsState = { byId: {} };
const NO_MARKS: Marks = {};

export const rollCallDraftsSlice = createSlice({
  name: 'rollCallDrafts',
  initialState,
  reducers: {
    studentsMarked({ byId }, { payload: { rollCall, marks } }: PayloadAction<Draft>) {
      byId[rollCall.id] = { rollCall, marks: { ...byId[rollCall.id]?.marks, ...marks } };
    },
    draftDiscarded({ byId }, { payload: rollCallId }: PayloadAction<string>) {
      delete byId[rollCallId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(itemSent, ({ byId }, { payload: item }) => {
      if (item.kind === 'roll_call') delete byId[item.fields.roll_call_id];
    });
  },
});

export const { draftDiscarded } = rollCallDraftsSlice.actions;

export function selectDraftMarks(state: RootState, rollCallId: string): Marks {
  return state.rollCallDrafts.byId[rollCallId]?.marks ?? NO_MARKS;
}

export function selectQueuedSubmission(
  state: RootState,
  rollCall: RollCall,
): OutboxItemOf<'roll_call'> | undefined {
  const submissions = filterItems(state.outbox.items, 'roll_call', rollCall.event_id);
  return submissions.find((item) => item.fields.roll_call_id === rollCall.id);
}

/** Adds `marks` to the draft. */
export function markStudents(rollCall: RollCall, marks: Marks): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(rollCallDraftsSlice.actions.studentsMarked({ rollCall, marks }));
    return dispatch(saveSlice('rollCallDrafts'));
  };
}

export function queueSubmission(rollCall: RollCall): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const scope = pick(rollCall, ['district_id', 'school_id', 'event_id']);
    const fields = { roll_call_id: rollCall.id, marks: selectDraftMarks(getState(), rollCall.id) };
    return dispatch(
      queueWrite(scope, { kind: 'roll_call', fields, className: rollCall.class_name }),
    );
  };
}
