import { css, type CSSAnimationProperties } from 'react-native-reanimated';

export const LOOP = {
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies Partial<CSSAnimationProperties>;

export const PULSE: CSSAnimationProperties = {
  ...LOOP,
  animationName: css.keyframes({ '50%': { transform: [{ scale: 1.1 }] } }),
  animationDuration: 1200,
};

export const POP_IN: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.5 }] },
    '70%': { opacity: 1, transform: [{ scale: 1.06 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  animationDuration: 320,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-out',
};

export const FLICKER: CSSAnimationProperties = {
  ...LOOP,
  animationName: css.keyframes({ '50%': { opacity: 0.45 } }),
  animationDuration: 900,
};

export const FADE_IN: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 0 } }),
  animationDuration: 400,
};
