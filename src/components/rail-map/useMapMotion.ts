import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  ReduceMotion,
  useSharedValue,
  withDecay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const RIDE_DURATION_MS = 1500;
const REVERSE_DURATION_MS = 600;
const STEP_TIMING = { duration: 450 };
const PAN_SLOP = 10;
const PAN_RELEASE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

export interface MapMotion {
  /** How far the map has moved to the right, in points. */
  scroll: SharedValue<number>;
  /** How far the locomotive is to the left of the first station, in points. */
  distance: SharedValue<number>;
  panGesture: PanGesture;
  /** Whether the touch that just ended dragged the map, and so was no tap. */
  wasPanned(): boolean;
  scrollByStations(stationCount: number): void;
  /** A ride to another station replaces this one, and a repeated tap on this one is ignored. */
  rideTo(stationIndex: number, onArrive: () => void): void;
}

interface Options {
  initialIndex: number;
  /** The `scroll` at which the end of the line is in view. */
  maxScroll: number;
  /** The distance between two stations, in points. */
  spacing: number;
  viewWidth: number;
}

/** Drives the map, its parallax and the ride from shared values, so none causes a React render. */
export function useMapMotion(options: Options): MapMotion {
  const { initialIndex, maxScroll, spacing, viewWidth } = options;
  const scroll = useSharedValue(Math.min(initialIndex * spacing, maxScroll));
  const distance = useSharedValue(initialIndex * spacing);
  const rideTarget = useSharedValue<number | null>(null);
  // 1 during a drag; it falls to 0 just after the finger lifts.
  const panActivity = useSharedValue(0);

  // Later stations lie to the left, so a drag to the right moves towards them.
  const panGesture = Gesture.Pan()
    .activeOffsetX([-PAN_SLOP, PAN_SLOP])
    .onStart(() => panActivity.set(1))
    .onChange(({ changeX }) => {
      scroll.set(clamp(scroll.get() + changeX, 0, maxScroll));
    })
    .onEnd(({ velocityX }) => {
      panActivity.set(withTiming(0, PAN_RELEASE_TIMING));
      scroll.set(withDecay({ velocity: velocityX, clamp: [0, maxScroll] }));
    });

  return {
    scroll,
    distance,
    panGesture,
    wasPanned: () => panActivity.get() > 0,

    scrollByStations(stationCount) {
      const stationIndex = Math.round(scroll.get() / spacing) + stationCount;
      scroll.set(withTiming(clamp(stationIndex * spacing, 0, maxScroll), STEP_TIMING));
    },

    rideTo(stationIndex, onArrive) {
      const target = stationIndex * spacing;
      if (rideTarget.get() === target) return;
      rideTarget.set(target);
      // The whole ride stays in view: a distant locomotive starts at the edge of the screen, and
      // one that is already at the station reverses first.
      const isParked = distance.get() === target;
      const reverseMs = isParked ? REVERSE_DURATION_MS : 0;
      const start = isParked
        ? target - spacing / 3
        : clamp(distance.get(), scroll.get() - viewWidth, scroll.get() + viewWidth);

      scroll.set(withTiming(Math.min(target, maxScroll), { duration: RIDE_DURATION_MS }));
      distance.set(
        withSequence(
          withTiming(start, { duration: reverseMs }),
          withTiming(target, { duration: RIDE_DURATION_MS - reverseMs }, (isFinished) => {
            if (!isFinished) return;
            rideTarget.set(null);
            scheduleOnRN(onArrive);
          }),
        ),
      );
    },
  };
}
