import fs from 'node:fs';

import {
  type AudioManifest,
  type ClipRecord,
  getAudioStatus,
  getClipPath,
  listExistingClipIds,
  readAudioManifest,
  writeAudioOutputs,
} from './audioOutputs';
import type { ClipSource, RenderedClip } from './clipSource';
import { type EncodedClip, encodeClips } from './ffmpeg';
import { convertSamplesToMs, measureActiveRmsDb, measurePeakDb } from './signal';
import { resolveProjectPath, writeFileAtomically } from '../assets/files';
import { hashSource } from '../assets/manifest';
import { runConcurrently } from '../common/runConcurrently';

const MAX_PROCESS_COUNT = 3;
const BATCH_SIZE = 24;

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function createClipRecord(clip: ClipSource & RenderedClip & EncodedClip): ClipRecord {
  return {
    sourceHash: clip.sourceHash,
    fileHash: hashSource(clip.fileContent),
    peakDb: Number(measurePeakDb(clip.decodedSamples).toFixed(1)),
    rmsDb: Number(measureActiveRmsDb(clip.decodedSamples).toFixed(1)),
    durationMs: convertSamplesToMs(clip.samples.length, clip.encoding.sampleRate),
    startsMs: clip.startsMs,
  };
}

/** Writes the files of `batch` and their records in `manifest`. Returns one message per failure. */
async function buildBatch(
  batch: readonly ClipSource[],
  manifest: AudioManifest,
): Promise<string[]> {
  const failures: string[] = [];
  const renderedClips: (ClipSource & RenderedClip)[] = [];
  for (const source of batch) {
    try {
      renderedClips.push({ ...source, ...(await source.render()) });
    } catch (error) {
      failures.push(`${source.clipId}: ${error instanceof Error ? error.message : error}`);
    }
  }
  if (renderedClips.length === 0) return failures;

  for (const clip of await encodeClips(renderedClips)) {
    writeFileAtomically(getClipPath(clip.clipId), clip.fileContent);
    manifest[clip.clipId] = createClipRecord(clip);
  }
  return failures;
}

/**
 * Builds the missing and stale clips of `sources`, and deletes the unused clips for which
 * `isInScope` returns true. A clip that fails to render stops no other, and sets the exit code.
 */
export async function buildClips(
  sources: readonly ClipSource[],
  isInScope: (clipId: string) => boolean,
): Promise<void> {
  const manifest = readAudioManifest();
  const { missing, stale, unused } = getAudioStatus(sources, manifest);
  const outdatedIds = new Set([...missing, ...stale]);
  const batches = splitIntoBatches(sources.filter((source) => outdatedIds.has(source.clipId)));

  const failures: string[] = [];
  await runConcurrently(batches, MAX_PROCESS_COUNT, async (batch) => {
    failures.push(...(await buildBatch(batch, manifest)));
  });

  const deletedIds = unused.filter(isInScope);
  for (const clipId of deletedIds) fs.rmSync(resolveProjectPath(getClipPath(clipId)));

  // Only files that exist are listed, because one unresolved `require` fails the whole bundle.
  const existingIds = new Set(listExistingClipIds());
  writeAudioOutputs(
    Object.fromEntries(Object.entries(manifest).filter(([clipId]) => existingIds.has(clipId))),
  );

  const builtCount = outdatedIds.size - failures.length;
  console.log(`${sources.length} clips: ${builtCount} built, ${deletedIds.length} deleted.`);
  if (failures.length > 0) {
    console.error(`Failed to build ${failures.length} clips:\n${failures.sort().join('\n')}`);
    process.exitCode = 1;
  }
}
