import { sortBy } from 'es-toolkit';
import type { Account } from '../accounts/account';
import type { StaffStatus } from './staffStatus';

export type ResponseState = StaffStatus['status'] | 'no_response';

export const RESPONSE_LABELS: Record<ResponseState, string> = {
  safe: 'Safe',
  need_help: 'Need Help',
  no_response: 'No Response',
};

const DISPLAY_ORDER: readonly ResponseState[] = ['need_help', 'no_response', 'safe'];

export interface AccountabilityRow {
  accountId: string;
  /** Undefined for someone who responded but is not on the school's staff list. */
  name: string | undefined;
  state: ResponseState;
  status: StaffStatus | undefined;
}

/** One row a person: Need Help first, then No Response, then Safe, each by name. */
export function buildAccountabilityRows(
  enabledStaff: readonly Pick<Account, 'id' | 'display_name'>[],
  statuses: readonly StaffStatus[],
): AccountabilityRow[] {
  const names = new Map(enabledStaff.map((account) => [account.id, account.display_name]));
  const statusesById = new Map(statuses.map((status) => [status.account_id, status]));
  const accountIds = new Set([...names.keys(), ...statusesById.keys()]);
  const rows = [...accountIds].map((accountId): AccountabilityRow => {
    const status = statusesById.get(accountId);
    return {
      accountId,
      name: names.get(accountId),
      state: status?.status ?? 'no_response',
      status,
    };
  });
  return sortBy(rows, [(row) => DISPLAY_ORDER.indexOf(row.state), (row) => row.name ?? '']);
}
