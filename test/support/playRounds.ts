import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { LEXICON } from '@/data/lexicon';
import { EXERCISE_TYPES, type ExerciseType } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';

import { findAnswers, type Answer, type Answers } from './findAnswer';
import { getPlayedClips } from './playedClips';
import { advanceTime, createServicesWith, pressControl, renderApp } from './renderApp';
import { buildStationProgress } from '../builders/attempts';
import { buildProfile } from '../builders/profiles';
import type { FakeServices } from '../fakes/createFakeServices';

export const JUNGLE = /^ג׳ונגל,/;
export const RIDE_DURATION_MS = 1500;
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 60;
/** Longer than the time in which the game takes a repeated move for the same tap. */
const MISS_INTERVAL_MS = 900;

type Element = ReturnType<typeof screen.getByLabelText>;

export interface OpenRound extends Answers {
  boardId: string;
}

interface RunOptions {
  /** The exercise at which the child left the station. */
  exerciseType?: ExerciseType;
  stationId?: string;
  profile?: Partial<ChildProfile>;
}

/** Returns services with one child, who has seen every example and is partway through a station. */
export async function createServicesAt(options: RunOptions = {}): Promise<FakeServices> {
  const { exerciseType = 'wordCount', stationId = 'jungle' } = options;
  const profile = buildProfile({ lastStationId: stationId, ...options.profile });
  const services = await createServicesWith({ profiles: [profile] });
  const completedTypes = EXERCISE_TYPES.slice(0, EXERCISE_TYPES.indexOf(exerciseType));
  const progress = buildStationProgress({ stationId, currentType: exerciseType, completedTypes });
  for (const demonstratedType of EXERCISE_TYPES) {
    await services.repository.updateChildRecord(profile.id, { demonstratedType, progress });
  }
  return services;
}

export async function rideToStation(label: RegExp): Promise<void> {
  await pressControl(label);
  await advanceTime(RIDE_DURATION_MS + 100);
}

/** Starts the app, and goes from the picker into the player. */
export async function openPlayer(services: FakeServices, stationLabel = JUNGLE): Promise<void> {
  await renderApp(services);
  await pressControl('נועה');
  await rideToStation(stationLabel);
  await pressControl('יוצאים לדרך');
}

/** Opens the jungle at `exerciseType`, and waits for the first question. */
export async function startExercise(
  exerciseType: ExerciseType,
): Promise<{ services: FakeServices; round: OpenRound }> {
  const services = await createServicesAt({ exerciseType });
  await openPlayer(services);
  return { services, round: await requireRound(services) };
}

export function getOptions(): Element[] {
  return within(screen.getByTestId(/^board-/)).getAllByRole('button');
}

export function getLabel(element: Element): string {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

export function getOption(label: string): Element {
  const option = getOptions().find((element) => getLabel(element).split(',')[0] === label);
  if (!option) throw new Error(`The board has no option with the label "${label}"`);
  return option;
}

export function clearPlayedClips(services: FakeServices): void {
  services.audio.voice.playedSources = [];
  services.audio.effects.playedSources = [];
}

/** Waits for a scored round's question. Returns null at the closing screen. */
async function waitForRound(services: FakeServices): Promise<OpenRound | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const clips = getPlayedClips(services.audio.voice);
    if (clips.some((clip) => /^prompts\/(station|practice)_done/.test(clip))) return null;
    if (clips.some((clip) => clip.startsWith('prompts/question_'))) {
      const boardId = screen.getByTestId(/^board-/).props.testID;
      const answers = findAnswers(boardId, getOptions().map(getLabel), clips);
      if (answers) return { ...answers, boardId };
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
  throw new Error(`No question was asked within ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
}

export async function requireRound(services: FakeServices): Promise<OpenRound> {
  const round = await waitForRound(services);
  if (!round) throw new Error('Expected a round, but the run is complete');
  return round;
}

/** Returns where the option is: `x` from the centre line, and `y` from the top. */
export function getPosition(label: string): { x: number; y: number } {
  const option = getOption(label);
  const style = option.props.jestAnimatedStyle
    ? getAnimatedStyle(option)
    : StyleSheet.flatten(option.props.style);
  const { translateX, translateY = 0 } = Object.assign({}, ...style.transform);
  return { x: translateX, y: style.top + style.height / 2 + translateY };
}

export function getCardGesture(word: string): ReturnType<typeof getByGestureTestId> {
  return getByGestureTestId(`card-${LEXICON.find((entry) => entry.word === word)?.id}`);
}

export async function dragCard(word: string, to: { x: number; y: number }): Promise<void> {
  const from = getPosition(word);
  const translation = { translationX: to.x - from.x, translationY: to.y - from.y };
  await act(async () =>
    fireGestureHandler(getCardGesture(word), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await advanceTime(20);
}

/** Taps the option, or drags the card. Clears the list of played clips first. */
export async function giveAnswer(
  services: FakeServices,
  [label, targetLabel]: Answer,
): Promise<void> {
  clearPlayedClips(services);
  if (targetLabel === undefined) fireEvent.press(getOption(label));
  else await dragCard(label, getPosition(targetLabel));
  await advanceTime(20);
}

export async function missRound(
  services: FakeServices,
  round: OpenRound,
  missCount: number,
): Promise<void> {
  for (let index = 0; index < missCount; index += 1) {
    await giveAnswer(services, round.wrong);
    await advanceTime(MISS_INTERVAL_MS);
  }
}

/** Answers every round correctly up to the closing screen, and returns the ids of their boards. */
export async function playToEnd(
  services: FakeServices,
  submitAnswer = giveAnswer,
): Promise<string[]> {
  const boardIds: string[] = [];
  for (let round = await waitForRound(services); round; round = await waitForRound(services)) {
    boardIds.push(round.boardId);
    await submitAnswer(services, round.correct);
  }
  return boardIds;
}
