import { writeFileAtomically } from './assets/files';
import { formatRecordingScript } from './audio/speech/recordingScript';
import { listSpeechClips, readSpeechContent } from './audio/speech/speechClips';

const OUTPUT_PATH = 'build/recording_script.csv';

const clips = listSpeechClips(readSpeechContent());
writeFileAtomically(OUTPUT_PATH, formatRecordingScript(clips));
console.log(`Wrote ${clips.length} clips to ${OUTPUT_PATH}.`);
