import { listFiles } from '../../assets/files';
import type { ClipSource } from '../clipSource';
import { findRecordings } from './findRecordings';
import { createRecordedSource, RECORDING_DIRECTORY } from './processRecording';
import { listSpeechClips, readSpeechContent } from './speechClips';
import { createSyntheticSource } from './synthesizeSpeech';

/** Returns one source per spoken clip: its recording if there is one, otherwise the synthesizer. */
export function listSpeechSources(): ClipSource[] {
  const clips = listSpeechClips(readSpeechContent());
  const clipIds = new Set(clips.map((clip) => clip.clipId));
  const recordings = findRecordings(listFiles(RECORDING_DIRECTORY, ''), clipIds);
  return clips.map((clip) => {
    const files = recordings.get(clip.clipId);
    return files ? createRecordedSource(clip, files) : createSyntheticSource(clip);
  });
}
