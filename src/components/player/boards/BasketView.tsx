import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBasketId } from '@/data/scripts/cues';
import { CHILD_STRINGS, formatBasketLabel, joinLabel } from '@/data/strings/childStrings';
import type { Basket } from '@/domain/rounds/round';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import type { Item } from '@/domain/schemas/station';
import { TONES } from '@/theme/colors';
import { FONTS } from '@/theme/typography';

import { SpokenHighlight } from './SpokenHighlight';
import { POP_IN } from '../../common/animations';
import { ChildText } from '../../common/child/ChildText';
import { Glow } from '../../common/child/Glow';
import { ItemPicture } from '../../common/ItemPicture';
import { Motion } from '../../common/Motion';
import { Picture } from '../../common/Picture';
import { getBoxStyle, type Box } from '../../common/placement';
import { Touchable } from '../../common/Touchable';

const LABEL_TONES = [TONES.purple, TONES.orange, TONES.teal];
/** A sorted picture appears once its card has shrunk into the basket. */
const SORTED_PICTURE_ANIMATION = { ...POP_IN, animationDelay: 250 };

interface Props {
  basket: Basket;
  index: number;
  box: Box;
  sortedItems: Item[];
  isGlowing: boolean;
  onPress(): void;
}

export function BasketView({
  basket,
  index,
  box,
  sortedItems,
  isGlowing,
  onPress,
}: Props): ReactElement {
  const labelSize = box.height * 0.6;
  const pictureSize = labelSize * 0.8;
  const radius = labelSize * 0.26;
  const labelStyle = {
    borderRadius: radius,
    borderWidth: labelSize * 0.06,
    borderColor: isGlowing ? TONES.gold.fill : LABEL_TONES[index]?.fill,
  };
  return (
    <Touchable
      accessibilityLabel={joinLabel(
        formatBasketLabel(basket.label),
        isGlowing && CHILD_STRINGS.correctAnswer,
      )}
      onPress={onPress}
      style={({ pressed }) => getBoxStyle({ ...box, y: box.y + (pressed ? 4 : 0) })}
    >
      <Picture
        uri={toAssetUri('interface/basket_back')}
        contentFit="fill"
        style={StyleSheet.absoluteFill}
      />
      {sortedItems.map((item, itemIndex) => {
        const x = ((sortedItems.length - 1) / 2 - itemIndex) * pictureSize * 0.6;
        return (
          <View
            key={item.id}
            testID="sorted-picture"
            style={getBoxStyle({
              x,
              y: box.height * 0.04,
              width: pictureSize,
              height: pictureSize,
            })}
          >
            <Motion animation={SORTED_PICTURE_ANIMATION}>
              <ItemPicture uri={item.imageUri} size={pictureSize} />
            </Motion>
          </View>
        );
      })}
      <Picture
        uri={toAssetUri('interface/basket_front')}
        contentFit="fill"
        style={StyleSheet.absoluteFill}
      />
      <View
        style={getBoxStyle({ x: 0, y: box.height * 0.62, width: labelSize, height: labelSize })}
      >
        {isGlowing && <Glow radius={radius} />}
        <SpokenHighlight id={getBasketId(basket.sound)} radius={radius} />
        <View style={[styles.label, labelStyle]}>
          <ChildText
            isPointed
            size={labelSize * 0.62}
            style={[styles.letter, { marginTop: -labelSize * 0.1 }]}
          >
            {basket.label}
          </ChildText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TONES.card.fill,
  },
  letter: { fontFamily: FONTS.pointed },
});
