import { omit } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore/lite';
import {
  getEventAccountId,
  staffStatusCollection,
  type StaffStatus,
} from '../../domain/status/staffStatus';
import { mayReplaceLaterCall, type QueuedStatus } from '../../domain/status/statusOrder';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { buildQuery, listenToQuery, type Observer } from './documents';
import { RefusalError } from './errors';
import type { EventScope } from './eventScope';
import { writeOwnedDocument } from './ownedWrite';
import { fetchServerTime } from './session';

type StatusWrite = EventScope & QueuedStatus & Pick<StaffStatus, 'account_id' | 'client_id'>;

/** `getAgeMs` returns how long ago the person chose. Resolves to the stored row's revision. */
export async function writeStatus(
  backend: Backend,
  write: StatusWrite,
  getAgeMs: () => number,
  signal: AbortSignal,
): Promise<number> {
  const id = getEventAccountId(write.event_id, write.account_id);
  let revision = 0;

  /** Compares on the server's clock, because the clocks of two phones can be minutes apart. */
  async function wasChosenBefore(stored: StaffStatus): Promise<boolean> {
    const serverTime = await fetchServerTime(backend);
    return serverTime - getAgeMs() <= stored.updated_at;
  }

  async function getFields(stored: StaffStatus | undefined): Promise<object | null> {
    revision = stored?.revision ?? 0;
    if (stored?.client_id === write.client_id) return null;
    if (stored && mayReplaceLaterCall(write, stored) && (await wasChosenBefore(stored))) {
      throw new RefusalError({
        user_message:
          'You asked for help on another device. If you are safe now, tap I’m Safe again.',
      });
    }
    revision += 1;
    return {
      ...omit(write, ['seen_revision']),
      revision,
      updated_at: serverTimestamp(),
      ...(!stored && { first_responded_at: serverTimestamp() }),
    };
  }

  await writeOwnedDocument(backend, staffStatusCollection, id, getFields, signal);
  return revision;
}

/** Staff must filter by their own `account_id`. */
export function listenToStatuses(
  backend: Backend,
  filters: EventScope & { account_id?: string },
  observer: Observer<StaffStatus[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, staffStatusCollection, filters), observer);
}
