import { screen } from '@testing-library/react-native';

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { AUDIO_ASSETS } from '@/data/generated/audioAssets';
import { IMAGE_ASSETS } from '@/data/generated/imageAssets';
import { getSceneLayerUri, getStationIconUri } from '@/data/stationArt';
import { getAssetId } from '@/domain/schemas/mediaUri';

import { requireBuiltInContent } from '../builders/stations';
import { getPlayedClips } from '../support/playedClips';
import { createServicesAt, giveAnswer, openPlayer, playToEnd } from '../support/playRounds';

function getShownImageIds() {
  const images = screen.UNSAFE_root.findAll(
    (node) => node.props.cachePolicy && 'source' in node.props && !Array.isArray(node.props.source),
  );
  return images.map((image) => image.props.source?.uri);
}

test('acceptance 12: a station plays without a network, from bundled audio and pictures', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  const services = await createServicesAt({ stationId: 'holidays' });
  const clips: string[] = [];
  const imageIds: string[] = [];
  await openPlayer(services, /^חגים,/);

  await playToEnd(services, async (_services, answer) => {
    clips.push(...getPlayedClips(services.audio.voice));
    imageIds.push(...getShownImageIds());
    await giveAnswer(services, answer);
  });

  expect(new Set(clips).size).toBeGreaterThan(40);
  expect(clips.filter((clip) => !(clip in AUDIO_ASSETS))).toEqual([]);
  expect(new Set(imageIds).size).toBeGreaterThan(40);
  expect(imageIds.filter((imageId) => !(imageId in IMAGE_ASSETS))).toEqual([]);
  expect(services.logger.errors).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each(BUILT_IN_STATIONS)(
  'acceptance 12: every clip and picture of $id is bundled',
  ({ id, iconId }) => {
    const { items, deletionItems, sentences, deletionTasks } = requireBuiltInContent(id);
    const allItems = [...items, ...deletionItems];
    const audioUris = [
      ...allItems.flatMap((item) => [item.audioUri, item.segmentedAudioUri ?? '']),
      ...sentences.map((sentence) => sentence.audioUri),
      ...deletionTasks.map((task) => task.syllableAudioUri),
    ];
    const imageUris = [
      ...allItems.map((item) => item.imageUri),
      getStationIconUri(iconId),
      getSceneLayerUri(id, 'building'),
    ];

    expect(audioUris.filter((uri) => !AUDIO_ASSETS[getAssetId(uri) ?? ''])).toEqual([]);
    expect(imageUris.filter((uri) => !IMAGE_ASSETS[getAssetId(uri) ?? ''])).toEqual([]);
  },
);
