import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const SHAKE_ANGLES = [-7, 7, -5, 4, 0];
const SHAKE_STEP = { duration: 70 };

/** Returns an angle in degrees, and the function that shakes it. */
export function useShake(): { angle: SharedValue<number>; startShake(): void } {
  const angle = useSharedValue(0);
  return {
    angle,
    startShake: () =>
      angle.set(withSequence(...SHAKE_ANGLES.map((step) => withTiming(step, SHAKE_STEP)))),
  };
}
