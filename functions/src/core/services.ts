import type { Auth } from 'firebase-admin/auth';
import type { Provider } from '../../../domain/accounts/account';
import type { PushSender } from '../../../domain/push/pushGateway';
import type { IdentityProviderSettings } from '../session/verifyIdentity';
import type { Database } from './database';

export interface ServerServices {
  db: Database;
  auth: Auth;
  push: PushSender;
  identityProviders: Record<Provider, IdentityProviderSettings>;
  /** The server clock, in milliseconds since the epoch. */
  getTime: () => number;
}
