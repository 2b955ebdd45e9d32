import { asyncNoop, noop } from 'es-toolkit';
import { disableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { MemoryPushChannel } from '../../../dev/standIns/memoryPush';
import {
  networkChanged,
  reconnectToServer,
  setForegroundState,
} from '../../../src/store/slices/connectionSlice';
import { accountReceived } from '../../../src/store/slices/sessionSlice';
import { startListeners } from '../../../src/store/startListeners';
import { createAppStore } from '../../../src/store/store';
import type { AppStore } from '../../../src/store/types';
import { waitUntil } from '../waitUntil';
import { FaultyLink } from './faultyLink';
import { createSignedInBackend } from './signedInBackend';

/** The app's own store, listeners and outbox in Node, with no screens, behind a faulty link. */
export class SimulatedPhone {
  store: AppStore;
  readonly sounds: string[] = [];
  isDiskFull = false;
  private disk = new Map<string, string>();
  private linkPorts;
  private killApp: () => Promise<void>;

  private constructor(
    private readonly adminAuth,
    readonly account,
    readonly link: FaultyLink,
    private readonly clockSkewMs: number,
  ) {}

  static async create(adminAuth, functionsHost, account, clockSkewMs = 0) {
    const phone = new SimulatedPhone(
      adminAuth,
      account,
      new FaultyLink(functionsHost.handleRequest),
      clockSkewMs,
    );
    phone.linkPorts = await phone.link.listen();
    await phone.launchApp();
    phone.store.dispatch(accountReceived(account));
    await phone.store.dispatch((_dispatch, _getState, { flushSlice }) => flushSlice('session'));
    return phone;
  }

  get state() {
    return this.store.getState();
  }

  /** The system reports a dropped link, and none of the other faults. */
  setLinkMode(mode) {
    this.link.setMode(mode);
    const hadNetwork = this.state.connection.hasNetwork;
    this.store.dispatch(networkChanged(mode !== 'dropped'));
    if (mode !== 'dropped' && !hadNetwork) this.store.dispatch(reconnectToServer());
  }

  async restartApp() {
    await this.killApp();
    await this.launchApp();
  }

  waitUntilOutboxSettles(timeoutMs?: number) {
    const isSettled = () => this.state.outbox.items.every((item) => item.refusal !== null);
    return waitUntil(`the outbox of ${this.account.id} settles`, isSettled, timeoutMs);
  }

  async close() {
    await this.killApp();
    this.link.close();
  }

  private async launchApp() {
    const { disk } = this;
    const getTime = () => Date.now() + this.clockSkewMs;
    const backend = await createSignedInBackend(
      this.adminAuth,
      this.account,
      this.linkPorts,
      this.linkPorts.grpc,
    );
    const store = await createAppStore({
      backend,
      storage: {
        getItem: async (key) => disk.get(key) ?? null,
        removeItem: async (key) => void disk.delete(key),
        setItem: async (key, value) => {
          if (this.isDiskFull) throw new Error('The disk is full.');
          disk.set(key, value);
        },
      },
      push: new MemoryPushChannel().createGateway(),
      sound: { play: (name) => this.sounds.push(name), stop: noop },
      startNotice: { schedule: asyncNoop, withdraw: asyncNoop },
      createId: randomUUID,
      getTime,
    });
    store.dispatch(setForegroundState(true));
    const stopListeners = startListeners(store, getTime);
    this.store = store;
    this.killApp = () => {
      // Whatever the killed app writes from now on goes to a disk that nobody reads.
      this.disk = new Map(disk);
      stopListeners();
      store.dispatch(setForegroundState(false));
      // Not deleteApp: grpc-js spins forever if its channel closes while a call is starting.
      return disableNetwork(backend.firestore);
    };
  }
}
