export type ArchiveErrorReason =
  /** Not a zip file, or a zip file without this app's manifest. */
  | 'foreignFile'
  | 'truncated'
  /** A checksum, a size or the zip structure is wrong. */
  | 'corrupt'
  /** An intact entry does not match its schema. */
  | 'invalidContent'
  | 'newerVersion'
  | 'missingMedia'
  /** A word refers to a bundled picture or clip that this release lacks. */
  | 'unknownAsset'
  | 'unsafeEntryName'
  | 'tooLarge'
  | 'entryTooLarge'
  | 'tooManyEntries'
  /** Merging would give a station more than `MAX_ITEM_COUNT` items. */
  | 'stationFull';

/** An archive was refused, and nothing was changed. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, detail: string, options?: ErrorOptions) {
    super(`${reason}: ${detail}`, options);
    this.reason = reason;
  }
}
