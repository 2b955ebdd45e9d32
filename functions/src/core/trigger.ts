import {
  onDocumentCreated,
  onDocumentWritten,
  type DocumentOptions,
  type DocumentSnapshot,
} from 'firebase-functions/firestore';
import { parseDocument, type Collection, type Identified } from '../../../domain/collection';

export type Trigger = ReturnType<typeof onDocumentCreated | typeof onDocumentWritten>;

/** For a function whose first call in weeks may be an emergency. */
export const ALWAYS_WARM = { minInstances: 1 };

export interface DocumentChange<Doc> {
  before: Doc | undefined;
  after: Doc | undefined;
}

function parseSnapshot<Doc extends Identified>(
  collection: Collection<Doc>,
  snapshot: DocumentSnapshot | undefined,
): Doc | undefined {
  const fields = snapshot?.data();
  return snapshot && fields && parseDocument(collection, snapshot.id, fields);
}

/** `handler` runs at least once for each new document, and again if it throws. */
export function createCreationTrigger<Doc extends Identified>(
  collection: Collection<Doc>,
  handler: (document: Doc) => Promise<void>,
): Trigger {
  return onDocumentCreated({ document: `${collection.name}/{id}`, retry: true }, async (event) => {
    const document = parseSnapshot(collection, event.data);
    if (document) await handler(document);
  });
}

/** `handler` runs at least once for each write, in any order, and again if it throws. */
export function createWriteTrigger<Doc extends Identified>(
  collection: Collection<Doc>,
  handler: (change: DocumentChange<Doc>) => Promise<void>,
  options: Pick<DocumentOptions, 'minInstances'>,
): Trigger {
  return onDocumentWritten(
    { ...options, document: `${collection.name}/{id}`, retry: true },
    ({ data }) =>
      handler({
        before: parseSnapshot(collection, data?.before),
        after: parseSnapshot(collection, data?.after),
      }),
  );
}
