import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase/app';
import { App } from '../../../App';
import { FIREBASE_SETTINGS, getUrl } from '../../../dev/addresses';
import { connectEmulators } from '../../../dev/connectEmulators';
import { MemoryPushChannel } from '../../../dev/standIns/memoryPush';
import { postJson } from '../../../dev/standIns/postJson';
import { createLocalServices } from '../../../src/device/localServices';
import { ports } from '../../support/ports';

const { DistrictBuilder } = requireInNode('dev/sample/districtBuilder.ts');
export const { db } = requireInNode('dev/functions/devServices.ts').createDevServices(ports);

/** Stops the app and keeps what it has stored. */
export async function closeApp() {
  cleanup();
  await Promise.all(getApps().map(deleteApp));
  // Lets redux-persist finish its throttled writes.
  await delay(1_000);
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

export async function createSchool() {
  const district = await DistrictBuilder.create(db);
  const school = await district.addSchool();
  const [teacher, principal] = await district.addAccounts(school, [{}, { role: 'school_admin' }]);
  return { district, school, teacher, principal };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Renders the whole app with its phone services, on the emulators. */
export function renderApp(createOverrides = (_localServices) => ({})) {
  const localServices = createLocalServices(FIREBASE_SETTINGS);
  connectEmulators(localServices.backend, ports);
  let email: string;
  const services = {
    ...localServices,
    push: new MemoryPushChannel().createGateway(),
    identity: {
      requestIdToken: (provider, hashedNonce) =>
        postJson(`${getUrl(ports.standIns)}/tokens`, { provider, email, hashedNonce }),
    },
    ...createOverrides(localServices),
  };
  render(<App services={services} />);

  async function signIn(account) {
    email = account.email;
    await pressButton('Continue with Google');
    await screen.findByRole('tab', { name: 'Actions' });
  }
  return { services, signIn };
}
