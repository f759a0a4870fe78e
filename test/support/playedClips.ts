import type { FakeAudioChannel } from '../fakes/fakeAudioOutput';

/** Returns the asset id, or the file URI, of each clip that `channel` played. */
export function getPlayedClips(channel: FakeAudioChannel): string[] {
  return channel.playedSources.map((source) => (source as { uri: string }).uri);
}
