import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from './App';
import { readSettings } from './src/config/settings';
import { createLocalServices } from './src/device/localServices';
import { createPushReceiver } from './src/device/push/pushReceiver';
import { createIdentityService } from './src/device/signIn/identityService';
import { MissingSettingsScreen } from './src/screens/Auth/MissingSettingsScreen';

function createRootElement(): ReactNode {
  const settings = readSettings(Platform.OS);
  if ('missingNames' in settings) return createElement(MissingSettingsScreen, settings);
  const localServices = createLocalServices(settings.firebase);
  const services = {
    ...localServices,
    identity: createIdentityService(settings.signIn),
    push: createPushReceiver(localServices),
  };
  return createElement(App, { services });
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
