import { noop } from 'es-toolkit';

// Import this before firebase-functions, which keeps the console methods that it finds on loading.
const logError = console.error;
console.debug = noop;
console.error = (...values) => {
  if (!String(values[0]).includes('Injected fault')) logError(...values);
};
