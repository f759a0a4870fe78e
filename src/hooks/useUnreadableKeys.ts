import { useEffect, useState } from 'react';

import { useServices } from './useStores';

interface UnreadableKeys {
  keys: string[];
  /** Rejects when the write fails. */
  dismissKeys(): Promise<void>;
}

/** Reads the keys of the unreadable stored values each time `shouldRead` becomes true. */
export function useUnreadableKeys(shouldRead: boolean): UnreadableKeys {
  const { repository, logger } = useServices();
  const [keys, setKeys] = useState<string[]>([]);

  useEffect(() => {
    if (!shouldRead) return;
    repository.getUnreadableKeys().then(setKeys, (error: unknown) => {
      logger.logError('Could not list the unreadable keys', error);
    });
  }, [shouldRead, repository, logger]);

  return {
    keys,
    async dismissKeys() {
      await repository.dismissUnreadableKeys();
      setKeys(await repository.getUnreadableKeys());
    },
  };
}
