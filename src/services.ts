import type { Provider } from '../domain/accounts/account';
import type { EventKind } from '../domain/events/event';
import type { PushReceiver, SoundName } from '../domain/push/pushGateway';
import type { Backend } from './api/backend';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface IdentityService {
  /** Returns an ID token whose `nonce` claim is `hashedNonce`, or null if the person cancels. */
  requestIdToken(provider: Provider, hashedNonce: string): Promise<string | null>;
}

export interface SoundPlayer {
  /** Replaces the sound that is playing, except that a chime never interrupts. */
  play(name: SoundName): void;
  stop(): void;
}

/** Warns the person if they leave the app before the server has confirmed their start. */
export interface StartNoticeService {
  schedule(event: EventKind): Promise<void>;
  withdraw(): Promise<void>;
}

/** Everything outside the app's own logic. An entry point builds it and passes it to App. */
export interface AppServices {
  backend: Backend;
  storage: KeyValueStorage;
  identity: IdentityService;
  push: PushReceiver;
  sound: SoundPlayer;
  startNotice: StartNoticeService;
  createId: () => string;
  computeSha256: (text: string) => Promise<string>;
  /** The device clock, in milliseconds since the epoch. It may be wrong. */
  getTime: () => number;
}
