import fs from 'node:fs';
import { z } from 'zod';

import type { ClipSource } from './clipSource';
import { generateAssetMap } from '../assets/assetMap';
import { listFiles, readJsonFile, resolveProjectPath, writeFileAtomically } from '../assets/files';
import { getOutputStatus, hashSource, type OutputStatus } from '../assets/manifest';

const AUDIO_DIRECTORY = 'assets/audio';
const CLIP_EXTENSION = '.m4a';
const AUDIO_MANIFEST_PATH = `${AUDIO_DIRECTORY}/manifest.json`;

export const AUDIO_MAP_PATH = 'src/data/generated/audioAssets.ts';
export const AUDIO_TIMINGS_PATH = 'src/data/generated/audioTimings.json';

const clipRecordSchema = z.strictObject({
  sourceHash: z.string(),
  /** Ties the measurements below to the file that they were taken from. */
  fileHash: z.string(),
  peakDb: z.number(),
  rmsDb: z.number(),
  durationMs: z.int(),
  startsMs: z.array(z.int()).optional(),
});
const audioManifestSchema = z.record(z.string(), clipRecordSchema);

export type ClipRecord = z.infer<typeof clipRecordSchema>;
export type AudioManifest = z.infer<typeof audioManifestSchema>;

/** Returns the path of the clip's file, relative to the project root. */
export function getClipPath(clipId: string): string {
  return `${AUDIO_DIRECTORY}/${clipId}${CLIP_EXTENSION}`;
}

export function listExistingClipIds(): string[] {
  return listFiles(AUDIO_DIRECTORY, CLIP_EXTENSION).map((file) =>
    file.slice(0, -CLIP_EXTENSION.length),
  );
}

/** Returns an empty manifest when the file does not exist, which forces a full build. */
export function readAudioManifest(): AudioManifest {
  if (!fs.existsSync(resolveProjectPath(AUDIO_MANIFEST_PATH))) return {};
  return readJsonFile(AUDIO_MANIFEST_PATH, audioManifestSchema);
}

export function readClipFile(clipId: string): Buffer {
  return fs.readFileSync(resolveProjectPath(getClipPath(clipId)));
}

/**
 * Compares `sources` with the last build and with the files on disk. The keys are clip ids.
 * A file that differs from the one that the build wrote and measured is stale.
 */
export function getAudioStatus(
  sources: readonly ClipSource[],
  manifest: AudioManifest,
): OutputStatus {
  const existingIds = listExistingClipIds();
  const recordedEntries = existingIds.flatMap((clipId) => {
    const record = manifest[clipId];
    const isUnmodified = record?.fileHash === hashSource(readClipFile(clipId));
    return isUnmodified ? [[clipId, record.sourceHash]] : [];
  });
  return getOutputStatus(
    Object.fromEntries(sources.map((source) => [source.clipId, source.sourceHash])),
    Object.fromEntries(recordedEntries),
    existingIds,
  );
}

/** Serializes one clip per line, sorted by clip id, which keeps diffs short. */
function serializeByClipId(entries: [clipId: string, value: object][]): string {
  const lines = entries.map(([clipId, value]) => `  "${clipId}": ${JSON.stringify(value)}`).sort();
  return `{\n${lines.join(',\n')}\n}\n`;
}

export function generateAudioMap(manifest: AudioManifest): string {
  return generateAssetMap({
    modulePath: AUDIO_MAP_PATH,
    exportName: 'AUDIO_ASSETS',
    buildCommand: 'npm run build:speech',
    assetPaths: Object.fromEntries(Object.keys(manifest).map((id) => [id, getClipPath(id)])),
  });
}

export function generateAudioTimings(manifest: AudioManifest): string {
  return serializeByClipId(
    Object.entries(manifest).map(([id, { durationMs, startsMs }]) => [
      id,
      { durationMs, startsMs },
    ]),
  );
}

/** Writes `manifest` and the two files that the app imports. */
export function writeAudioOutputs(manifest: AudioManifest): void {
  writeFileAtomically(AUDIO_MANIFEST_PATH, serializeByClipId(Object.entries(manifest)));
  writeFileAtomically(AUDIO_MAP_PATH, generateAudioMap(manifest));
  writeFileAtomically(AUDIO_TIMINGS_PATH, generateAudioTimings(manifest));
}
