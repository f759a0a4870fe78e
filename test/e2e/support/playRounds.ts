import type { Locator } from '@playwright/test';

import type { PreviewPage } from './previewPage';
import { findAnswers, type Answer, type Answers } from '../../support/findAnswer';

const POLL_INTERVAL_MS = 100;
/** Longer than the time in which the game takes a repeated move for the same tap. */
const MISS_INTERVAL_MS = 1200;

export interface OpenRound extends Answers {
  boardId: string;
}

export function getBoard(preview: PreviewPage): Locator {
  return preview.page.locator('[data-testid^="board-"]');
}

function readBoard(preview: PreviewPage): Promise<{ boardId: string; labels: string[] }[]> {
  return getBoard(preview).evaluateAll((boards) =>
    boards.map((board) => ({
      boardId: board.getAttribute('data-testid') ?? '',
      labels: Array.from(board.querySelectorAll('[role="button"]')).map(
        (option) => option.ariaLabel ?? '',
      ),
    })),
  );
}

/** Waits for a scored round's question, skipping examples. Returns null at the closing screen. */
export async function waitForRound(preview: PreviewPage): Promise<OpenRound | null> {
  while (!(await preview.getControl(/^(חזרה למסילה|סיום התרגול)$/).isVisible())) {
    const clips = await preview.getPlayedClips();
    if (await preview.getControl('דילוג על ההדגמה').isVisible()) {
      await preview.tap('דילוג על ההדגמה');
      await preview.clearPlayedClips();
    } else {
      const [board] = await readBoard(preview);
      const answers = board && findAnswers(board.boardId, board.labels, clips);
      if (answers) return { ...answers, boardId: board.boardId };
    }
    await preview.page.waitForTimeout(POLL_INTERVAL_MS);
  }
  return null;
}

/** Taps the option, or drags the card with a finger. */
export async function giveAnswer(
  preview: PreviewPage,
  [label, targetLabel]: Answer,
): Promise<void> {
  const option = preview.getControl(label, getBoard(preview));
  if (targetLabel === undefined) {
    await preview.tap(option);
  } else {
    const target = preview.getControl(targetLabel, getBoard(preview));
    await preview.drag(await preview.getCenter(option), await preview.getCenter(target));
  }
  await preview.clearPlayedClips();
}

export async function giveWrongAnswer(preview: PreviewPage, round: OpenRound): Promise<void> {
  await giveAnswer(preview, round.wrong);
  await preview.page.waitForTimeout(MISS_INTERVAL_MS);
}

/** Answers every round correctly up to the closing screen, and returns the ids of their boards. */
export async function playToEnd(preview: PreviewPage): Promise<string[]> {
  const boardIds: string[] = [];
  for (let round = await waitForRound(preview); round; round = await waitForRound(preview)) {
    boardIds.push(round.boardId);
    await giveAnswer(preview, round.correct);
  }
  return boardIds;
}
