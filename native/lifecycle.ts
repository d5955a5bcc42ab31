import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppState } from '@/ports/system.port';

/** iOS also reports 'unknown' while it launches the app. */
function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: AppLifecycle = {
  getState: () => toAppState(NativeAppState.currentState),

  onChange(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppState(status)));
    return () => subscription.remove();
  },
};
