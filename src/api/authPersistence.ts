export { getReactNativePersistence as createAuthPersistence } from 'firebase/auth';
