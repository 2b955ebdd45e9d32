import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../services';
import { startAlerts } from './alerts/startAlerts';
import { getRequiredListeners } from './requiredListeners';
import type { AppStore } from './types';

/** Starts and stops listeners so that those running are always those that the state requires. */
export function startListeners(store: AppStore, getTime: () => number): Unsubscribe {
  const running = new Map<string, Unsubscribe>();

  function reconcileListeners(): void {
    const required = getRequiredListeners(store.getState(), getTime());
    const requiredKeys = new Set(required.map(({ key }) => key));
    for (const [key, stop] of running) {
      if (requiredKeys.has(key)) continue;
      running.delete(key);
      stop();
    }
    for (const { key, start } of required) {
      if (running.has(key)) continue;
      // Reserves the key first, because `start` may dispatch and so re-enter this function.
      running.set(key, noop);
      running.set(key, store.dispatch(start));
    }
  }

  const subscriptions = [store.subscribe(reconcileListeners), startAlerts(store)];
  reconcileListeners();
  return () => [...subscriptions, ...running.values()].forEach((stop) => stop());
}
