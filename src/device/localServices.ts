import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createAuthPersistence } from '../api/authPersistence';
import { createBackend } from '../api/backend';
import type { FirebaseSettings } from '../config/settings';
import type { AppServices } from '../services';
import { createSoundPlayer } from './sound/soundPlayer';
import { startNotice } from './startNotice';

/** The services that need no identity provider and no push channel. */
export type LocalServices = Omit<AppServices, 'identity' | 'push'>;

export function createLocalServices(firebase: FirebaseSettings): LocalServices {
  return {
    backend: createBackend(firebase, createAuthPersistence(AsyncStorage)),
    storage: AsyncStorage,
    sound: createSoundPlayer(),
    startNotice,
    createId: randomUUID,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getTime: () => Date.now(),
  };
}
