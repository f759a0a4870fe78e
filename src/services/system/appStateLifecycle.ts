import { AppState } from 'react-native';

import type { AppLifecycle } from '../services';

export function createAppStateLifecycle(): AppLifecycle {
  return {
    addActiveListener(listener) {
      // iOS passes through `inactive` on its way to `background`; `listener` is called once.
      let wasActive: boolean | null = null;
      const subscription = AppState.addEventListener('change', (state) => {
        const isActive = state === 'active';
        if (isActive === wasActive) return;
        wasActive = isActive;
        listener(isActive);
      });
      return () => subscription.remove();
    },
  };
}
