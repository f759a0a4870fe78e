import { buildClips } from './audio/buildClips';
import { isMusicClipId, listMusicSources } from './audio/music/musicSources';

void buildClips(listMusicSources(), isMusicClipId);
