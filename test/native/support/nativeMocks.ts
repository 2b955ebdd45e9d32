/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone } from './notificationsMock';

globalThis.fetch = nodeFetch;
jest.retryTimes(process.env.CI ? 2 : 0, { logErrorsBeforeRetry: true });
configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => phone.reset());

// Listeners and timers update the app in real time, outside any act() scope.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (_algorithm, text, options) =>
      createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { version: '1.0.0', scheme: 'musterbell' } },
}));
jest.mock('expo-audio', () => {
  const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => {}) };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-brightness', () => ({
  isAvailableAsync: async () => true,
  getBrightnessAsync: async () => 0.8,
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => require('./notificationsMock'));
