const { once } = require('node:events');

module.exports = async function stopNativeBackend() {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
};
