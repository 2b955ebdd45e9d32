import { withTimeout } from 'es-toolkit';
import { doc, runTransaction, type DocumentData, type Transaction } from 'firebase/firestore/lite';
import { parseDocument, type Collection, type Identified } from '../../domain/collection';
import type { Backend } from './backend';
import { isPermissionDenied, RefusalError } from './errors';

const WRITE_TIMEOUT_MS = 8_000;

/** A write that loses a race to its own earlier attempt is denied too, so one denial is not final. */
const MAX_DENIAL_COUNT = 3;

/** Leaves a transaction without the commit request that even a read-only one would make. */
class AlreadyStored extends Error {}

/**
 * Merges the fields that `getFields` derives from the stored document, or nothing if it returns
 * null. A transaction fails offline instead of joining the SDK's own queue, and its commit
 * applies only if the document is still as it was read, so a late attempt cannot undo a newer one.
 */
export async function writeOwnedDocument<Doc extends Identified>(
  { liteFirestore }: Backend,
  collection: Collection<Doc>,
  id: string,
  getFields: (stored: Doc | undefined) => Promise<DocumentData | null>,
  signal: AbortSignal,
): Promise<void> {
  const ref = doc(liteFirestore, collection.name, id);

  async function readAndWrite(transaction: Transaction): Promise<void> {
    const storedFields = (await transaction.get(ref)).data();
    const fields = await getFields(storedFields && parseDocument(collection, id, storedFields));
    if (signal.aborted) throw new Error(`The write to ${ref.path} was aborted.`);
    if (fields === null) throw new AlreadyStored();
    transaction.set(ref, fields, { merge: true });
  }

  for (let denialCount = 0; denialCount < MAX_DENIAL_COUNT; denialCount += 1) {
    try {
      return await withTimeout(
        () => runTransaction(liteFirestore, readAndWrite, { maxAttempts: 1 }),
        WRITE_TIMEOUT_MS,
      );
    } catch (error) {
      if (error instanceof AlreadyStored) return;
      if (!isPermissionDenied(error)) throw error;
    }
  }
  throw new RefusalError({
    user_message: 'The event has ended, or you are no longer at its school.',
  });
}
