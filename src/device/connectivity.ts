import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../services';
import { showPushedAlarms } from '../store/alerts/showPushedAlarms';
import {
  networkChanged,
  reconnectToServer,
  setForegroundState,
} from '../store/slices/connectionSlice';
import type { AppDispatch } from '../store/types';
import { readDeliveredPushes } from './push/deliveredPushes';

/** A hidden browser tab keeps running and gets no pushes, so it counts as open. */
function isForeground(status: AppStateStatus): boolean {
  return Platform.OS === 'web' || status !== 'background';
}

function watchNetwork(dispatch: AppDispatch): Unsubscribe {
  // The reachability probe goes to a Google host that a school's filter may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previous: NetInfoState | undefined;
  return NetInfo.addEventListener((state) => {
    const hasNetwork = state.isConnected !== false;
    // Moving from Wi-Fi to mobile data kills open connections, just as an outage does.
    const isNewConnection =
      previous && (previous.isConnected === false || previous.type !== state.type);
    previous = state;
    dispatch(networkChanged(hasNetwork));
    if (hasNetwork && isNewConnection) dispatch(reconnectToServer());
  });
}

/** Reports network and foreground changes to the store. */
export function watchConnectivity(dispatch: AppDispatch): Unsubscribe {
  const stopNetworkListener = watchNetwork(dispatch);

  dispatch(setForegroundState(isForeground(AppState.currentState)));
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    dispatch(setForegroundState(isForeground(status)));
    if (status !== 'active') return;
    void NetInfo.refresh();
    void readDeliveredPushes().then((payloads) => {
      dispatch(showPushedAlarms(payloads));
      dispatch(reconnectToServer());
    });
  });

  return () => {
    stopNetworkListener();
    appStateSubscription.remove();
  };
}
