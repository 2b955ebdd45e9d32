import { withTimeout } from 'es-toolkit';
import {
  runTransaction,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { isPermissionDenied, RefusalError } from './errors';

const WRITE_TIMEOUT_MS = 8_000;

/** A write that loses a race to its own earlier attempt is denied too, so one denial is not final. */
const MAX_DENIAL_COUNT = 3;

/**
 * Writes the fields that `getFields` derives from the stored document, or nothing if it returns
 * null. A transaction fails offline instead of joining the SDK's own queue, and its commit
 * applies only if the document is still as it was read, so a late attempt cannot undo a newer one.
 */
export async function writeOwnedDocument<Doc>(
  { firestore }: Backend,
  ref: DocumentReference<Doc>,
  getFields: (stored: Doc | undefined) => Promise<DocumentData | null>,
  signal: AbortSignal,
): Promise<void> {
  async function readAndWrite(transaction: Transaction): Promise<void> {
    const fields = await getFields((await transaction.get(ref)).data());
    if (signal.aborted) throw new Error(`The write to ${ref.path} was aborted.`);
    if (fields === null) throw new AlreadyStored();
    transaction.set(ref.withConverter(null), fields, { merge: true });
  }

  for (let denialCount = 0; denialCount < MAX_DENIAL_COUNT; denialCount += 1) {
    try {
      const options = { maxAttempts: 1 };
      return await withTimeout(
        () => runTransaction(firestore, readAndWrite, options),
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

/** Leaves a transaction without the commit request that even a read-only one would make. */
class AlreadyStored extends Error {}
