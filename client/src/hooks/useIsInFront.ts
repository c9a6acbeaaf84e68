import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's passing `inactive`, under a permission prompt or the app switcher, still counts as in front. */
export const useIsInFront = () => useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
