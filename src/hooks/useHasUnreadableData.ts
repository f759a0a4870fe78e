import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './useStores';

/** Reads the repository again each time the screen gains focus. */
export function useHasUnreadableData(): boolean {
  const { repository, logger } = useServices();
  const isFocused = useIsFocused();
  const [hasUnreadableData, setHasUnreadableData] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    repository.getUnreadableKeys().then(
      (keys) => setHasUnreadableData(keys.length > 0),
      (error: unknown) => logger.logError('Could not list the unreadable keys', error),
    );
  }, [isFocused, repository, logger]);

  return hasUnreadableData;
}
