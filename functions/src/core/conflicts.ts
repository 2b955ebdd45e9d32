import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 8;

function hasStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);
}

export function isAlreadyExists(error: unknown): boolean {
  return hasStatus(error, [GrpcStatus.ALREADY_EXISTS]);
}

/** For the `catch` of a commit that creates a document at most once. */
export function ignoreAlreadyExists(error: unknown): void {
  if (!isAlreadyExists(error)) throw error;
}

/** True when a commit lost to a concurrent write. */
export function isConflict(error: unknown): boolean {
  return hasStatus(error, [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ABORTED,
  ]);
}

/** Repeats a read followed by a conditional write. Unlike a transaction, it holds no read locks. */
export async function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPTS) throw error;
    }
  }
}
