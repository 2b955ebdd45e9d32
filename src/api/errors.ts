import { FirebaseError } from 'firebase/app';
import { refusalSchema, type Refusal } from '../../domain/callable';

/** A final answer: repeating the same request gives the same result. */
export class RefusalError extends Error {
  constructor(readonly details: Refusal) {
    super(details.user_message);
  }
}

/** Returns undefined for a transport or server failure, which is worth a retry. */
export function getRefusal(error: unknown): Refusal | undefined {
  if (!(error instanceof Error && 'details' in error)) return undefined;
  return refusalSchema.safeParse(error.details).data;
}

export function getErrorMessage(error: unknown): string {
  return (
    getRefusal(error)?.user_message ??
    'The server did not answer. Check your connection and try again.'
  );
}

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}
