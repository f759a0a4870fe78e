import path from 'node:path';

const AUDIO_EXTENSIONS = ['.wav', '.flac', '.m4a', '.mp3'];
const SIDECAR_EXTENSION = '.json';

export interface RecordingFiles {
  audioFile: string;
  sidecarFile?: string;
}

function removeExtension(file: string): string {
  return file.slice(0, file.length - path.posix.extname(file).length);
}

/** The README and hidden files, such as `.DS_Store`, are not recordings. */
function isIgnored(file: string): boolean {
  return file === 'README.md' || path.posix.basename(file).startsWith('.');
}

/**
 * Maps clip ids to their recordings. `files` are relative to the recordings directory. Throws an
 * error that names every file that would otherwise be ignored without notice.
 */
export function findRecordings(
  files: readonly string[],
  clipIds: ReadonlySet<string>,
): Map<string, RecordingFiles> {
  const recordings = new Map<string, RecordingFiles>();
  const errors: string[] = [];
  const sidecarFiles = files.filter((file) => file.endsWith(SIDECAR_EXTENSION));

  for (const file of files.filter((name) => !isIgnored(name) && !sidecarFiles.includes(name))) {
    const clipId = removeExtension(file);
    const duplicate = recordings.get(clipId);
    if (!AUDIO_EXTENSIONS.includes(path.posix.extname(file).toLowerCase())) {
      errors.push(`${file}: expected one of the extensions ${AUDIO_EXTENSIONS.join(', ')}`);
    } else if (!clipIds.has(clipId)) {
      errors.push(`${file}: no spoken clip has the id "${clipId}"`);
    } else if (duplicate) {
      errors.push(`${file}: ${duplicate.audioFile} has the same clip id`);
    } else {
      recordings.set(clipId, { audioFile: file });
    }
  }
  for (const file of sidecarFiles.filter((name) => !isIgnored(name))) {
    const recording = recordings.get(removeExtension(file));
    if (recording) recording.sidecarFile = file;
    else errors.push(`${file}: no recording has the same name`);
  }

  if (errors.length > 0) throw new Error(`Invalid files in recordings/:\n${errors.join('\n')}`);
  return recordings;
}
