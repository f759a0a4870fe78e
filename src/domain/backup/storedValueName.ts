/** What a storage key holds. `id` is the child's id for a history, and '' when there is none. */
export interface StoredValueName {
  kind: 'profile' | 'history' | 'station' | 'draft' | 'feedback' | 'settings' | 'internal';
  id: string;
}
