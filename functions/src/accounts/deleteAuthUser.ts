import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** Succeeds if the user `uid` is already deleted. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
