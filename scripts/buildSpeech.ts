import { buildClips } from './audio/buildClips';
import { isMusicClipId } from './audio/music/musicSources';
import { listSpeechSources } from './audio/speech/speechSources';

void buildClips(listSpeechSources(), (clipId) => !isMusicClipId(clipId));
