import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { reportError } from './crashReports';

/** Feeds react-query's `onlineManager` and `focusManager`, which the whole app listens to. */
export function watchConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    // Not `isInternetReachable`: the server may be on a network without internet.
    const apply = (state: NetworkState): void => setOnline(state.isConnected !== false);
    const ask = (): void => void getNetworkStateAsync().then(apply, reportError);
    ask();
    // A suspended app misses changes, so it asks again when it returns.
    const subscriptions = [addNetworkStateListener(apply), AppState.addEventListener('change', ask)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
