import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ScreenCoveredContext } from '@/hooks/useIsScreenCovered';

/** An unfocused screen stays mounted, so its animations read `ScreenCoveredContext` to pause. */
export function ScreenCoveredProvider({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <ScreenCoveredContext value={!isFocused}>{children}</ScreenCoveredContext>;
}
