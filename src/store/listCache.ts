import {
  createSlice,
  type PayloadAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';
import { createTransform, type Transform } from 'redux-persist';
import type { Identified } from '../../domain/collection';
import type { Backend } from '../api/backend';
import type { Observer } from '../api/documents';
import type { Unsubscribe } from '../services';
import type { Listener } from './types';

const DEFAULT_MAX_LIST_COUNT = 16;

interface CachedList<Row> {
  rows: Row[];
  /** When the server last delivered the list, on the device clock. */
  syncedAt: number;
}

type Lists<Row> = Record<string, CachedList<Row>>;

interface ListCacheState<Row> {
  lists: Lists<Row>;
}

interface ListCache<Row, Params> {
  reducer: Reducer<ListCacheState<Row>>;
  /** A listener that keeps `lists[listId]` equal to the server's result for `params`. */
  createListener: (listId: string, params: Params) => Listener;
  /** Puts a row that the server has accepted first in its list, ahead of the listener. */
  rowStored: (listId: string, row: Row) => UnknownAction;
}

function sortNewestFirst<Row>(lists: Lists<Row>): [string, CachedList<Row>][] {
  return orderBy(Object.entries(lists), [([, list]) => list.syncedAt], ['desc']);
}

/** A slice that holds the most recently delivered results of one query, such as one per event. */
export function createListCache<Row extends Identified, Params>(
  name: string,
  listen: (backend: Backend, params: Params, observer: Observer<Row[]>) => Unsubscribe,
  maxListCount: number = DEFAULT_MAX_LIST_COUNT,
): ListCache<Row, Params> {
  const initialState: ListCacheState<Identified> = { lists: {} };
  const { reducer, actions } = createSlice({
    name,
    initialState,
    reducers: {
      listReceived(state, { payload }: PayloadAction<{ listId: string; list: CachedList<Row> }>) {
        state.lists[payload.listId] = payload.list;
        for (const [listId] of sortNewestFirst(state.lists).slice(maxListCount)) {
          delete state.lists[listId];
        }
      },
      rowStored(
        { lists },
        { payload: { listId, row } }: PayloadAction<{ listId: string; row: Row }>,
      ) {
        const { rows = [], syncedAt = 0 } = lists[listId] ?? {};
        lists[listId] = { rows: [row, ...rows.filter(({ id }) => id !== row.id)], syncedAt };
      },
    },
  });
  return {
    // Immer cannot draft a generic row type, so the slice itself knows only that rows have ids.
    reducer: reducer as unknown as Reducer<ListCacheState<Row>>,
    rowStored: (listId, row) => actions.rowStored({ listId, row }),
    createListener: (listId, params) => ({
      key: `${name}/${JSON.stringify(params)}`,
      start: (dispatch, _getState, { backend, getTime }) =>
        listen(backend, params, {
          onData: (rows) =>
            dispatch(actions.listReceived({ listId, list: { rows, syncedAt: getTime() } })),
        }),
    }),
  };
}

/** Persists the newest lists that fit in `maxLength` characters. A list is stored whole or not at all. */
export function limitCacheSize(maxLength: number): Transform<Lists<unknown>, Lists<unknown>> {
  function dropExcessLists(lists: Lists<unknown>): Lists<unknown> {
    const keptLists: Lists<unknown> = {};
    let totalLength = 0;
    for (const [listId, list] of sortNewestFirst(lists)) {
      totalLength += JSON.stringify(list).length;
      if (totalLength > maxLength) break;
      keptLists[listId] = list;
    }
    return keptLists;
  }
  return createTransform(dropExcessLists, null, { whitelist: ['lists'] });
}
