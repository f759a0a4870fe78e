import type { Move } from '@/domain/rounds/round';

/** A different move this soon after an accepted one comes from a second finger. */
const SIMULTANEOUS_MOVE_MS = 300;
/** The same move this soon after its last occurrence is a repeated tap. */
const REPEATED_MOVE_MS = 800;
/** A touch this soon after the board appears is a repeated tap on the button that covered it. */
const EARLY_TOUCH_MS = 500;

export interface MoveGuard {
  /** Returns whether `move` is a new decision rather than a repeated or simultaneous touch. */
  acceptMove(move: Move): boolean;
  /** Call it when the board appears in place of a button. */
  blockEarlyTouches(): void;
  isEarlyTouch(): boolean;
  reset(): void;
}

export function createMoveGuard(): MoveGuard {
  const ANY_MOVE_KEY = 'any';
  const EARLY_TOUCH_KEY = 'early';
  const timerByKey = new Map<string, ReturnType<typeof setTimeout>>();

  function blockKey(key: string, durationMs: number): void {
    clearTimeout(timerByKey.get(key));
    timerByKey.set(
      key,
      setTimeout(() => timerByKey.delete(key), durationMs),
    );
  }

  return {
    acceptMove(move) {
      const moveKey = JSON.stringify(move);
      const isAccepted = ![EARLY_TOUCH_KEY, ANY_MOVE_KEY, moveKey].some((key) =>
        timerByKey.has(key),
      );
      blockKey(moveKey, REPEATED_MOVE_MS);
      if (isAccepted) blockKey(ANY_MOVE_KEY, SIMULTANEOUS_MOVE_MS);
      return isAccepted;
    },

    blockEarlyTouches: () => blockKey(EARLY_TOUCH_KEY, EARLY_TOUCH_MS),
    isEarlyTouch: () => timerByKey.has(EARLY_TOUCH_KEY),

    reset() {
      timerByKey.forEach(clearTimeout);
      timerByKey.clear();
    },
  };
}
