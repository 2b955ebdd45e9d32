import express from 'express';
import { getDeployedName } from '../../../domain/callable';
import { createFunctions } from '../../../functions/src/createFunctions';

const TRIGGERS = [
  { name: 'onStatusWritten', collection: 'staffStatus', isOnCreate: false },
  { name: 'onMessageCreated', collection: 'messages', isOnCreate: true },
  { name: 'onNotificationCreated', collection: 'pendingNotifications', isOnCreate: true },
];

/**
 * Serves the functions concurrently in this process, as a deployed instance does. The Functions
 * emulator would start a process for each concurrent call. Each trigger runs `deliveryCount` times.
 */
export function startFunctionsHost(services, districtId: string, deliveryCount = 1) {
  const functions = createFunctions(services);
  const runningTriggers = new Set();
  const handleRequest = express().use(express.json());
  for (const [name, handler] of Object.entries(functions)) {
    handleRequest.post(`/:project/:region/${getDeployedName({ name })}`, handler);
  }

  function runTrigger(name: string, data) {
    const execution = functions[name]
      .run({ data })
      .catch((error) => {
        console.warn(`${name} failed and is retried: ${error.message}`);
        runTrigger(name, data);
      })
      .finally(() => runningTriggers.delete(execution));
    runningTriggers.add(execution);
  }

  const subscriptions = TRIGGERS.map(({ name, collection, isOnCreate }) => {
    const previousSnapshots = new Map();
    const documents = services.db.firestore
      .collection(collection)
      .where('district_id', '==', districtId);
    return documents.onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed' || (isOnCreate && type === 'modified')) continue;
        const data = isOnCreate ? doc : { before: previousSnapshots.get(doc.id), after: doc };
        previousSnapshots.set(doc.id, doc);
        for (let count = 0; count < deliveryCount; count += 1) runTrigger(name, data);
      }
    });
  });

  return {
    handleRequest,
    isIdle: () => runningTriggers.size === 0,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
