import type { Auth } from 'firebase-admin/auth';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { Provider } from '../../../domain/accounts/account';
import type { DevicePlatform } from '../../../domain/push/device';
import type { PushSender } from '../../../domain/push/pushGateway';
import type { IdentityProviderSettings } from '../session/verifyIdentity';
import type { Callable } from './callable';
import type { Database } from './database';
import type { Trigger } from './trigger';

/** Cloud Functions by name. A callable's name is that of its contract. */
export type CloudFunctions = Record<string, Callable | Trigger | ScheduleFunction>;

export interface ServerServices {
  db: Database;
  auth: Auth;
  push: PushSender;
  /** False until the deployment has set up the push channel of `platform`. */
  isPushConfigured: (platform: DevicePlatform) => boolean;
  identityProviders: Record<Provider, IdentityProviderSettings>;
  /** The server clock, in milliseconds since the epoch. */
  getTime: () => number;
}
