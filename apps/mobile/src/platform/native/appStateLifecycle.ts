import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../appLifecycle';

/** iOS's `inactive` counts as background: the app switcher can end the app from that state. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' ? 'foreground' : 'background';
}

export const appStateLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
