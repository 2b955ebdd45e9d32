import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../../App';
import { createLocalServices } from '../../src/device/localServices';
import type { AppServices } from '../../src/services';
import { FIREBASE_SETTINGS, getPorts, getUrl } from '../addresses';
import { connectEmulators } from '../connectEmulators';
import { postJson } from '../standIns/postJson';
import { AccountChooser, type ChooserRequest } from './AccountChooser';
import { createRelayPushReceiver } from './relayPushReceiver';

function createDevServices(showChooser: (request: ChooserRequest | null) => void): AppServices {
  const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const ports = getPorts(Number(appHost?.split(':')[1]));
  const standInUrl = getUrl(ports.standIns);
  const localServices = createLocalServices(FIREBASE_SETTINGS);
  connectEmulators(localServices.backend, ports);
  return {
    ...localServices,
    push: createRelayPushReceiver(standInUrl, localServices),
    identity: {
      async requestIdToken(provider, hashedNonce) {
        const email = await new Promise<string | null>((onChoose) => showChooser({ onChoose }));
        showChooser(null);
        if (email === null) return null;
        return postJson<string>(`${standInUrl}/tokens`, { provider, email, hashedNonce });
      },
    },
  };
}

export function DevApp(): ReactNode {
  const [chooserRequest, setChooserRequest] = useState<ChooserRequest | null>(null);
  const [services] = useState(() => createDevServices(setChooserRequest));
  return <App services={services}>{chooserRequest && <AccountChooser {...chooserRequest} />}</App>;
}
