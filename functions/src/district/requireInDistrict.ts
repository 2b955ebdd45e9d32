import type { Account } from '../../../domain/accounts/account';
import { createAccessRefusal } from '../core/refusal';

/** Returns `document` if it is in the district of `caller`. A missing one gets the same refusal. */
export function requireInDistrict<Doc extends { district_id: string }>(
  caller: Account,
  document: Doc | undefined,
): Doc {
  if (document?.district_id !== caller.district_id) throw createAccessRefusal();
  return document;
}
