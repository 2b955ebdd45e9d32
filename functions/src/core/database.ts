import { mapValues } from 'es-toolkit';
import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type FieldValue,
  type Firestore,
  type Transaction as FirestoreTransaction,
  type Precondition,
  type Query,
  type SetOptions,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { parseDocument, type Collection, type Identified } from '../../../domain/collection';

type Changes<Doc> = { [Field in keyof Doc]?: Doc[Field] | FieldValue };

/** A document with the precondition that it has not changed since it was read. */
export interface Versioned<Doc> {
  data: Doc;
  unchanged: Precondition;
}

interface WriteTarget {
  create(ref: DocumentReference, data: DocumentData): unknown;
  set(ref: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(ref: DocumentReference, data: DocumentData, precondition: Precondition): unknown;
  delete(ref: DocumentReference, precondition?: Precondition): unknown;
}

function toStoredFields(fields: object): DocumentData {
  return mapValues(fields as Record<string, unknown>, (value, name) =>
    name.endsWith('_at') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

/** Adds typed writes to a batch or a transaction. */
export class Writer {
  constructor(
    protected readonly db: Database,
    private readonly target: WriteTarget,
  ) {}

  /** Fails the commit with ALREADY_EXISTS if the document exists. */
  create<Doc extends Identified>(collection: Collection<Doc>, document: NoInfer<Doc>): this {
    this.target.create(this.getRef(collection, document.id), toStoredFields(document));
    return this;
  }

  set<Doc extends Identified>(collection: Collection<Doc>, document: NoInfer<Doc>): this {
    this.target.set(this.getRef(collection, document.id), toStoredFields(document), {});
    return this;
  }

  /** Updates the document, or creates it from `changes`. */
  merge<Doc extends Identified>(
    collection: Collection<Doc>,
    id: string,
    changes: NoInfer<Changes<Doc>>,
  ): this {
    this.target.set(this.getRef(collection, id), toStoredFields(changes), { merge: true });
    return this;
  }

  update<Doc extends Identified>(
    collection: Collection<Doc>,
    id: string,
    changes: NoInfer<Changes<Doc>>,
    precondition: Precondition = { exists: true },
  ): this {
    this.target.update(this.getRef(collection, id), toStoredFields(changes), precondition);
    return this;
  }

  delete(collection: Collection<Identified>, id: string, precondition?: Precondition): this {
    this.target.delete(this.getRef(collection, id), precondition);
    return this;
  }

  private getRef(collection: Collection<Identified>, id: string): DocumentReference {
    return this.db.firestore.collection(collection.name).doc(id);
  }
}

export class Batch extends Writer {
  constructor(
    db: Database,
    private readonly batch: WriteBatch,
  ) {
    super(db, batch);
  }

  async commit(): Promise<void> {
    await this.batch.commit();
  }
}

export class Transaction extends Writer {
  constructor(
    db: Database,
    private readonly transaction: FirestoreTransaction,
  ) {
    super(db, transaction);
  }

  async get<Doc extends Identified>(
    collection: Collection<Doc>,
    id: string,
  ): Promise<Doc | undefined> {
    return (await this.transaction.get(this.db.getCollection(collection).doc(id))).data();
  }

  find<Doc extends Identified>(
    collection: Collection<Doc>,
    filters: NoInfer<Partial<Doc>>,
  ): Promise<Doc[]> {
    return this.runQuery(this.db.buildQuery(collection, filters));
  }

  async runQuery<Doc>(query: Query<Doc>): Promise<Doc[]> {
    return (await this.transaction.get(query)).docs.map((snapshot) => snapshot.data());
  }
}

/** Firestore with documents validated by their schema and timestamps as milliseconds. */
export class Database {
  constructor(readonly firestore: Firestore) {}

  getCollection<Doc extends Identified>(collection: Collection<Doc>): CollectionReference<Doc> {
    return this.firestore.collection(collection.name).withConverter<Doc>({
      toFirestore: toStoredFields,
      fromFirestore: (snapshot) => parseDocument(collection, snapshot.id, snapshot.data()),
    });
  }

  async get<Doc extends Identified>(
    collection: Collection<Doc>,
    id: string,
  ): Promise<Doc | undefined> {
    return (await this.getVersioned(collection, id))?.data;
  }

  /** One result for each of `ids`, in the same order. */
  async getMany<Doc extends Identified>(
    collection: Collection<Doc>,
    ids: readonly string[],
  ): Promise<(Doc | undefined)[]> {
    if (ids.length === 0) return [];
    const documents = this.getCollection(collection);
    const snapshots = await this.firestore.getAll(...ids.map((id) => documents.doc(id)));
    return snapshots.map((snapshot) => snapshot.data() as Doc | undefined);
  }

  async getVersioned<Doc extends Identified>(
    collection: Collection<Doc>,
    id: string,
  ): Promise<Versioned<Doc> | undefined> {
    const snapshot = await this.getCollection(collection).doc(id).get();
    const data = snapshot.data();
    return data && { data, unchanged: { lastUpdateTime: snapshot.updateTime } };
  }

  /** A query for the documents whose fields equal `filters`. */
  buildQuery<Doc extends Identified>(
    collection: Collection<Doc>,
    filters: NoInfer<Partial<Doc>>,
  ): Query<Doc> {
    let query: Query<Doc> = this.getCollection(collection);
    for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
    return query;
  }

  find<Doc extends Identified>(
    collection: Collection<Doc>,
    filters: NoInfer<Partial<Doc>>,
  ): Promise<Doc[]> {
    return this.runQuery(this.buildQuery(collection, filters));
  }

  async runQuery<Doc>(query: Query<Doc>): Promise<Doc[]> {
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  createBatch(): Batch {
    return new Batch(this, this.firestore.batch());
  }

  runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.firestore.runTransaction((transaction) =>
      update(new Transaction(this, transaction)),
    );
  }
}
