import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Account } from '../../../domain/accounts/account';
import { isParticipant, type SchoolScope } from '../../../domain/accounts/permissions';
import type { Refusal } from '../../../domain/callable';

/** An error whose `userMessage` the app shows as it is. */
export function createRefusal(
  code: FunctionsErrorCode,
  userMessage: string,
  details: Omit<Refusal, 'user_message'> = {},
): HttpsError {
  return new HttpsError(code, userMessage, { ...details, user_message: userMessage });
}

export function createAccessRefusal(): HttpsError {
  return createRefusal('permission-denied', 'This no longer exists, or you do not have access.');
}

/** Returns `document` if `caller` takes part in its school. A missing one gets the same refusal. */
export function requireInScope<Doc extends SchoolScope>(
  caller: Account,
  document: Doc | undefined,
): Doc {
  if (!document || !isParticipant(caller, document)) throw createAccessRefusal();
  return document;
}
