import { useIsFocused } from '@react-navigation/native';

import { useUnreadableKeys } from './useUnreadableKeys';

/** Reads the repository again each time the screen gains focus. */
export function useHasUnreadableData(): boolean {
  return useUnreadableKeys(useIsFocused()).keys.length > 0;
}
