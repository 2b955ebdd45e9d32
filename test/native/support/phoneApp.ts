import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { AppState } from 'react-native';
import { createPushReceiver } from '../../../src/device/push/pushReceiver';
import { phone } from './notificationsMock';
import { db, pressButton, renderApp } from './renderApp';

const { devicesCollection } = requireInNode('domain/push/device.ts');

/** Renders the app with the production push receiver. */
export function renderPhoneApp() {
  return renderApp((localServices) => ({ push: createPushReceiver(localServices) }));
}

export function expectDevices(account, expectedDevices) {
  return waitFor(async () =>
    expect(await db.find(devicesCollection, { account_id: account.id })).toEqual(
      expectedDevices.map((fields) => expect.objectContaining(fields)),
    ),
  );
}

/** Signs in and waits until the phone is registered. */
export async function openPhoneApp(account) {
  const app = renderPhoneApp();
  await app.signIn(account);
  await expectDevices(account, [{ push_token: phone.token }]);
  return app;
}

export function returnToForeground() {
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );
  return act(async () => changeListeners.forEach(([, listener]) => listener('active')));
}

/** Runs `navigate` and lets the tab navigator make the state update that it defers. */
export async function runNavigation(navigate) {
  await act(async () => navigate());
  await act(() => delay(100));
}

export function openTab(name: string) {
  return runNavigation(() => fireEvent.press(screen.getByRole('tab', { name })));
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Continue with Google' });
}
