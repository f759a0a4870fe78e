import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useStores';
import { COLORS, TONES, type Tone } from '@/theme/colors';
import { EDGE_HEIGHT, RADIUS } from '@/theme/metrics';

import { Tile, type TileProps } from './Tile';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface ButtonProps {
  accessibilityLabel: string;
  onPress(): void;
}

export function TileButton(props: ButtonProps & Omit<TileProps, 'isPressed'>): ReactElement {
  const { accessibilityLabel, onPress, ...tileProps } = props;
  const { haptics } = useServices();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPressIn={haptics.signalTouch}
      onPress={onPress}
    >
      {({ pressed }) => <Tile {...tileProps} isPressed={pressed} />}
    </Touchable>
  );
}

interface RoundButtonProps extends ButtonProps {
  icon: IconName;
  size: number;
  tone?: Tone;
  /** Adds a cream ring, which sets the button off from scenery of its own colour. */
  hasRing?: boolean;
}

export function RoundButton({
  icon,
  size,
  tone = TONES.card,
  hasRing,
  ...props
}: RoundButtonProps): ReactElement {
  return (
    <View style={hasRing && [styles.ring, { padding: size * 0.06 }]}>
      <TileButton
        {...props}
        width={size}
        height={size + EDGE_HEIGHT}
        tone={tone}
        radius={RADIUS.pill}
      >
        <Icon
          name={icon}
          size={size * 0.5}
          color={tone === TONES.card ? COLORS.text : COLORS.white}
        />
      </TileButton>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.pill, backgroundColor: TONES.card.fill },
});
