import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type Role } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  accessibilityLabel: string;
  role?: Role;
}

/** The pressed state must show on touch-down, whatever the renderer's default delay. */
const NO_PRESS_DELAY = { unstable_pressDelay: 0, delayPressIn: 0 };

/** The base of every control: a Pressable whose label is required. */
export function Touchable({ accessibilityLabel, ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" aria-label={accessibilityLabel} {...NO_PRESS_DELAY} {...props} />;
}
