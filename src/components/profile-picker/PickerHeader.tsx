import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useChildLayout } from '@/hooks/useChildLayout';
import { TONES } from '@/theme/colors';

import { ChildText } from '../common/child/ChildText';
import { Cloud, Countryside } from '../common/child/Countryside';
import { RAILS_HEIGHT, TiledLayer } from '../common/child/TiledLayer';
import { getLocomotiveBox, SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';
import { Picture } from '../common/Picture';
import { getBoxStyle } from '../common/placement';

/** The title and the locomotive, down to the rails whose top is at `railY`. */
export function PickerHeader({ railY }: { railY: number }): ReactElement {
  const { width, insets, scale } = useChildLayout();
  const skyHeight = railY - insets.top;
  const locomotiveBox = getLocomotiveBox(0, railY, skyHeight * 0.56);
  const titleSize = skyHeight * 0.2;
  const treeStyle = { width: 77 * scale, height: 110 * scale, top: railY - 110 * scale };
  return (
    <>
      <Countryside horizonY={railY} />
      <Cloud x={-width * 0.42} y={insets.top + skyHeight * 0.36} width={120 * scale} />
      <Cloud x={width * 0.36} y={insets.top + skyHeight * 0.46} width={100 * scale} />
      <Picture
        uri={toAssetUri('map/tree')}
        style={[styles.tree, treeStyle, { start: width * 0.02 }]}
      />
      <Picture
        uri={toAssetUri('map/tree')}
        style={[styles.tree, treeStyle, { end: width * 0.01 }]}
      />
      <TiledLayer name="rails" top={railY} height={RAILS_HEIGHT * scale} />
      <View style={getBoxStyle(locomotiveBox)}>
        <SpeakingLocomotive width={locomotiveBox.width} />
      </View>
      <ChildText
        role="heading"
        isPointed
        size={titleSize}
        color={TONES.red.edge}
        style={{ marginTop: insets.top + skyHeight * 0.07 }}
      >
        {COMMON_STRINGS.appName}
      </ChildText>
    </>
  );
}

const styles = StyleSheet.create({
  tree: { position: 'absolute' },
});
