const { fork } = require('node:child_process');
const { once } = require('node:events');

// A separate process, because Jest would transform the backend's modules as if they were the app's.
module.exports = async function startNativeBackend() {
  const backend = fork('test/native/support/backendProcess.ts', { execArgv: ['--import', 'tsx'] });
  globalThis.backendProcess = backend;
  const [message] = await Promise.race([once(backend, 'message'), once(backend, 'exit')]);
  if (message !== 'ready') throw new Error(`The backend process exited with code ${message}.`);
};
