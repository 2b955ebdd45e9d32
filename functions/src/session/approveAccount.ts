import {
  accountLinksCollection,
  accountsCollection,
  type Account,
  type Provider,
} from '../../../domain/accounts/account';
import { isUnassigned } from '../../../domain/accounts/assignment';
import type { ApprovalResult, IdentityProof } from '../../../domain/accounts/sessionCallable';
import {
  districtsCollection,
  schoolsCollection,
  type District,
} from '../../../domain/schools/school';
import type { PublicContext } from '../core/callable';
import { findLinkedAccount, requireAuth } from '../core/caller';
import type { Database } from '../core/database';
import { verifyIdentity, type VerifiedIdentity } from './verifyIdentity';

interface Candidate {
  account: Account;
  district: District;
}

async function getApproval(db: Database, account: Account | undefined): Promise<ApprovalResult> {
  if (!account?.enabled) return { status: 'not_approved' };
  const school = account.school_id ? await db.get(schoolsCollection, account.school_id) : undefined;
  const status = isUnassigned(account, school) ? 'unassigned' : 'approved';
  return { status, account };
}

async function findCandidates(db: Database, identity: VerifiedIdentity): Promise<Candidate[]> {
  if (!identity.email) return [];
  const filters = { email: identity.email, auth_user_id: null, enabled: true };
  const candidates: Candidate[] = [];
  for (const account of await db.find(accountsCollection, filters)) {
    const district = await db.get(districtsCollection, account.district_id);
    if (!district) continue;
    if (identity.isEmailProven || identity.memberTenantId === district.microsoft_tenant_id) {
      candidates.push({ account, district });
    }
  }
  return candidates;
}

/** Links `uid` to `candidate` unless either was linked, or the email edited, in the meantime. */
function linkAccount(
  db: Database,
  candidate: Account,
  uid: string,
  provider: Provider,
): Promise<Account | undefined> {
  return db.runTransaction(async (transaction) => {
    const linkedAccount = await findLinkedAccount(transaction, uid);
    if (linkedAccount) return linkedAccount;
    const account = await transaction.get(accountsCollection, candidate.id);
    if (account?.auth_user_id !== null || account.email !== candidate.email) return undefined;
    const changes = { auth_user_id: uid, provider };
    transaction.update(accountsCollection, account.id, changes);
    transaction.set(accountLinksCollection, { id: uid, account_id: account.id });
    return { ...account, ...changes };
  });
}

export async function approveAccount(
  { db, identityProviders, authData }: PublicContext,
  request: IdentityProof & { district_id: string | null },
): Promise<ApprovalResult> {
  const { uid, token } = requireAuth(authData);
  const linkedAccount = await findLinkedAccount(db, uid);
  if (linkedAccount) return getApproval(db, linkedAccount);

  const identity = await verifyIdentity(identityProviders, request);
  const callerSubjects: string[] =
    request.provider === 'google' ? (token.firebase.identities['google.com'] ?? []) : [uid];
  if (!callerSubjects.includes(identity.subject)) return { status: 'not_approved' };

  const candidates = (await findCandidates(db, identity)).filter(
    ({ district }) => request.district_id === null || district.id === request.district_id,
  );
  if (candidates.length > 1) {
    const districts = candidates.map(({ district: { id, name } }) => ({ id, name }));
    return { status: 'choose_district', districts };
  }
  const [candidate] = candidates;
  if (!candidate) return { status: 'not_approved' };
  return getApproval(db, await linkAccount(db, candidate.account, uid, request.provider));
}
