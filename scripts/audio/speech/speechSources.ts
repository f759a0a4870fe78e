import fs from 'node:fs';

import { listFiles, resolveProjectPath } from '../../assets/files';
import type { ClipSource } from '../clipSource';
import { findRecordings } from './findRecordings';
import { createRecordedSource, RECORDING_DIRECTORY } from './processRecording';
import { listSpeechClips, readSpeechContent } from './speechClips';
import { createSyntheticSource } from './synthesizeSpeech';

function listRecordingFiles(): string[] {
  return listFiles(RECORDING_DIRECTORY, '').filter((file) =>
    fs.statSync(resolveProjectPath(`${RECORDING_DIRECTORY}/${file}`)).isFile(),
  );
}

/** Returns one source per spoken clip: its recording if there is one, otherwise the synthesizer. */
export function listSpeechSources(): ClipSource[] {
  const clips = listSpeechClips(readSpeechContent());
  const clipIds = new Set(clips.map((clip) => clip.clipId));
  const recordings = findRecordings(listRecordingFiles(), clipIds);
  return clips.map((clip) => {
    const files = recordings.get(clip.clipId);
    return files ? createRecordedSource(clip, files) : createSyntheticSource(clip);
  });
}
