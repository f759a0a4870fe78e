import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

export interface LeaveGuard {
  /** True while a Back press, swipe or `goBack` awaits the user's answer. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets every later navigation through, for example after a save. */
  allowLeave(): void;
}

/** Prevents the removal of the screen while `shouldAsk` is true. */
export function useLeaveGuard(shouldAsk: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(shouldAsk, ({ data }) => {
    if (isAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave() {
      isAllowedRef.current = true;
    },
  };
}
