import {
  collection as getCollectionRef,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { parseDocument, type Collection, type Identified } from '../../domain/collection';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';

const FIRST_RESUBSCRIBE_DELAY_MS = 1_000;
const MAX_RESUBSCRIBE_DELAY_MS = 30_000;

export interface Observer<Data> {
  /** Receives only what the server has confirmed, never the SDK's possibly empty cache. */
  onData: (data: Data) => void;
  onDisconnect?: () => void;
  onError?: (error: unknown) => void;
}

function getCollection<Doc extends Identified>(
  { firestore }: Backend,
  collection: Collection<Doc>,
): CollectionReference<Doc> {
  return getCollectionRef(firestore, collection.name).withConverter<Doc>({
    toFirestore: (document: DocumentData) => document,
    fromFirestore: (snapshot) =>
      parseDocument(collection, snapshot.id, snapshot.data({ serverTimestamps: 'estimate' })),
  });
}

export function getDocumentRef<Doc extends Identified>(
  backend: Backend,
  collection: Collection<Doc>,
  id: string,
): DocumentReference<Doc> {
  return doc(getCollection(backend, collection), id);
}

/** Rules are not filters: `filters` must name the district and school that they check. */
export function buildQuery<Doc extends Identified>(
  backend: Backend,
  collection: Collection<Doc>,
  filters: NoInfer<Partial<Doc>>,
  ...constraints: QueryConstraint[]
): Query<Doc> {
  const equalities = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return query(getCollection(backend, collection), ...equalities, ...constraints);
}

export async function fetchDocument<Doc>(ref: DocumentReference<Doc>): Promise<Doc | null> {
  return (await getDocFromServer(ref)).data() ?? null;
}

export async function fetchDocuments<Doc>(documentsQuery: Query<Doc>): Promise<Doc[]> {
  return (await getDocsFromServer(documentsQuery)).docs.map((snapshot) => snapshot.data());
}

/** The SDK never revives a listener that failed, so this subscribes again with backoff. */
function keepSubscribed(
  subscribe: (onError: (error: unknown) => void) => Unsubscribe,
  onError: Observer<never>['onError'],
): Unsubscribe {
  let delayMs = FIRST_RESUBSCRIBE_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);

  function handleError(error: unknown): void {
    timer = setTimeout(() => {
      unsubscribe = subscribe(handleError);
    }, delayMs);
    delayMs = Math.min(delayMs * 2, MAX_RESUBSCRIBE_DELAY_MS);
    onError?.(error);
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function listenToDocument<Doc>(
  ref: DocumentReference<Doc>,
  { onData, onDisconnect, onError }: Observer<Doc | null>,
): Unsubscribe {
  return keepSubscribed(
    (handleError) =>
      onSnapshot(
        ref,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) onDisconnect?.();
          else onData(snapshot.data() ?? null);
        },
        handleError,
      ),
    onError,
  );
}

export function listenToQuery<Doc>(
  documentsQuery: Query<Doc>,
  { onData, onDisconnect, onError }: Observer<Doc[]>,
): Unsubscribe {
  return keepSubscribed((handleError) => {
    // Applying only the changes parses each document once and keeps the identity of the others.
    const documents: Doc[] = [];
    return onSnapshot(
      documentsQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'added') documents.splice(change.oldIndex, 1);
          if (change.type !== 'removed') documents.splice(change.newIndex, 0, change.doc.data());
        }
        if (snapshot.metadata.fromCache) onDisconnect?.();
        else onData([...documents]);
      },
      handleError,
    );
  }, onError);
}
