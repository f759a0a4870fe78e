import { formatStoredValueName } from '@/data/strings/backupStrings';
import { parseKey } from '@/storage/keys';

import { useAsyncAction } from './useAsyncAction';
import { useStoreValue } from './useStores';
import { useUnreadableKeys } from './useUnreadableKeys';

interface UnreadableData {
  /** The distinct Hebrew descriptions of the unreadable values. */
  names: string[];
  errorMessage: string | null;
  dismissNames(): Promise<void>;
}

/** Reads the list again when `isExporting` changes, because an export reads every history. */
export function useBackupUnreadableData(isExporting: boolean): UnreadableData {
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const { errorMessage, runAction } = useAsyncAction();
  const { keys, dismissKeys } = useUnreadableKeys(!isExporting);

  const names = keys.map(parseKey).map(({ kind, id }) => {
    const childName = profiles.find((profile) => profile.id === id)?.name;
    return formatStoredValueName(kind, childName);
  });

  return { names: [...new Set(names)], errorMessage, dismissNames: () => runAction(dismissKeys) };
}
