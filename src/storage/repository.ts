import type { ChildHistory } from '@/domain/backup/childHistory';
import type { ChildRecord, RecordChange } from '@/domain/progress/childRecord';
import type { Attempt } from '@/domain/schemas/attempt';
import type { Draft } from '@/domain/schemas/draft';
import type { Feedback } from '@/domain/schemas/feedback';
import type { Notice } from '@/domain/schemas/notice';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { Settings } from '@/domain/schemas/settings';
import type { CustomStation } from '@/domain/schemas/station';

export interface ImportedData {
  settings: Settings | null;
  profiles: ChildProfile[];
  stations: CustomStation[];
  feedback: Feedback[];
  /** Called for one profile at a time, inside the transaction. Must not call the repository. */
  readHistory(childId: string): Promise<ChildHistory>;
}

/**
 * All persistent data. Calls run one at a time, in call order, and each is atomic. A read returns
 * the stored value or null; a failed write rejects with `StorageWriteError`. An unreadable value
 * reads as absent, is preserved, and is listed by `getUnreadableKeys`.
 */
export interface Repository {
  /**
   * Runs the migrations and completes or rolls back an interrupted transaction. Rejects with
   * `NewerFormatError`, and changes nothing, when a later release wrote the data.
   */
  open(): Promise<void>;
  getUnreadableKeys(): Promise<string[]>;
  /** Stops listing the values preserved so far. Their copies are kept. */
  dismissUnreadableKeys(): Promise<void>;
  /** Returns the media files that a station, a draft or a preserved value refers to. */
  getReferencedFileNames(): Promise<Set<string>>;

  getSettings(): Promise<Settings | null>;
  saveSettings(settings: Settings): Promise<void>;

  /** Returns the profiles in creation order. */
  getProfiles(): Promise<ChildProfile[]>;
  saveProfile(profile: ChildProfile): Promise<void>;
  /** Also deletes the child's record and attempts. */
  deleteProfile(childId: string): Promise<void>;

  getChildRecord(childId: string): Promise<ChildRecord | null>;
  /** Reads no history. Ignores a repeated attempt id and a deleted child, so a retry is safe. */
  updateChildRecord(childId: string, change: RecordChange): Promise<void>;
  /** Reads the child's whole history, oldest first. */
  getAttempts(childId: string): Promise<Attempt[]>;
  /** Reads the child's progress and whole history together. */
  getChildHistory(childId: string): Promise<ChildHistory>;
  /** Deletes the child's attempts and progress at the station, and rebuilds the summary. */
  resetStation(childId: string, stationId: string): Promise<void>;

  /** Returns the custom stations in creation order. */
  getCustomStations(): Promise<CustomStation[]>;
  saveCustomStation(customStation: CustomStation): Promise<void>;
  /** Also deletes the station's drafts, and every child's attempts and progress at it. */
  deleteCustomStation(stationId: string): Promise<void>;

  getDrafts(): Promise<Draft[]>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(draftId: string): Promise<void>;

  getFeedback(): Promise<Feedback[]>;
  saveFeedback(feedback: Feedback): Promise<void>;

  getNotices(): Promise<Notice[] | null>;
  saveNotices(notices: Notice[]): Promise<void>;

  /** Merges `data` by id. A stored value wins over an imported one, and nothing is deleted. */
  importData(data: ImportedData): Promise<void>;
}
