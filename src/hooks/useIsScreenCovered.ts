import { createContext, use } from 'react';

export const ScreenCoveredContext = createContext(false);

/** Unlike `useIsFocused`, it also works outside the navigator, where it returns false. */
export function useIsScreenCovered(): boolean {
  return use(ScreenCoveredContext);
}
