import type { StoredValueName } from '@/domain/backup/storedValueName';

// docs/data_format.md describes the value under each key.

const NAMESPACE = '@tslili/';

export type CollectionName = 'profile' | 'station' | 'draft' | 'feedback';

export const VERSION_KEY = `${NAMESPACE}version`;
export const SETTINGS_KEY = `${NAMESPACE}settings`;
export const NOTICES_KEY = `${NAMESPACE}notices`;
export const DISMISSED_KEY = `${NAMESPACE}dismissed`;
export const JOURNAL_KEY = `${NAMESPACE}journal`;
export const STAGED_PREFIX = `${NAMESPACE}staged/`;
export const PRESERVED_PREFIX = `${NAMESPACE}preserved/`;

export function getIndexKey(name: CollectionName | 'preserved'): string {
  return `${NAMESPACE}index/${name}`;
}

export function getCollectionPrefix(name: CollectionName): string {
  return `${NAMESPACE}${name}/`;
}

export function getMemberKey(name: CollectionName, id: string): string {
  return getCollectionPrefix(name) + id;
}

export function getHistoryPrefix(childId: string): string {
  return `${NAMESPACE}history/${childId}/`;
}

export function getRecordKey(childId: string): string {
  return `${getHistoryPrefix(childId)}record`;
}

export function getChunkPrefix(childId: string): string {
  return `${getHistoryPrefix(childId)}chunk/`;
}

export function getStagedKey(key: string): string {
  return STAGED_PREFIX + key;
}

/** `copyIndex` separates different unreadable texts that were found under the same `key`. */
export function getPreservedKey(key: string, copyIndex: number): string {
  return `${PRESERVED_PREFIX}${copyIndex}/${key}`;
}

export function getOriginalKey(preservedKey: string): string {
  return preservedKey.slice(PRESERVED_PREFIX.length).replace(/^\d+\//, '');
}

export function parseKey(key: string): StoredValueName {
  const [kind, id = ''] = key.slice(NAMESPACE.length).split('/');
  switch (kind) {
    case 'profile':
    case 'history':
    case 'station':
    case 'draft':
    case 'feedback':
    case 'settings':
      return { kind, id };
    default:
      return { kind: 'internal', id: '' };
  }
}
