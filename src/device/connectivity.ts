import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../services';
import { reconnect, setForegroundState, setNetworkState } from '../store/slices/connectionSlice';
import type { AppDispatch } from '../store/types';

/** A hidden browser tab keeps running and gets no pushes, so it counts as open. */
function isForeground(status: AppStateStatus): boolean {
  return Platform.OS === 'web' || status !== 'background';
}

/** Reports network and foreground changes to the store. */
export function watchConnectivity(dispatch: AppDispatch): Unsubscribe {
  // The reachability probe goes to a Google host that a school's filter may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    dispatch(setNetworkState(isConnected !== false)),
  );

  dispatch(setForegroundState(isForeground(AppState.currentState)));
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    dispatch(setForegroundState(isForeground(status)));
    if (status !== 'active') return;
    void NetInfo.refresh();
    dispatch(reconnect());
  });

  return () => {
    stopNetworkListener();
    appStateSubscription.remove();
  };
}
