import type { ClipCue, Cue, PauseCue } from '@/domain/cue';
import type { Basket } from '@/domain/rounds/round';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import type { Item, Sentence, Station } from '@/domain/schemas/station';

import { getPromptUri, type PromptId } from '../prompts';

export const SHORT_PAUSE: PauseCue = { pauseMs: 250 };

export function createPromptCue(promptId: PromptId): ClipCue {
  return { audioUri: getPromptUri(promptId) };
}

export function createWelcomeCue(station: Station): ClipCue {
  return station.builtIn
    ? { audioUri: toAssetUri(`welcomes/${station.id}`) }
    : createPromptCue('welcome_custom');
}

export function createWordCue(item: Item): ClipCue {
  return { audioUri: item.audioUri, text: item.word, highlightId: item.id };
}

/** Lights one wagon per unit. Without a segmented recording, it says the whole word. */
export function createUnitsCue(item: Item): ClipCue {
  const audioUri = item.segmentedAudioUri ?? item.audioUri;
  return { audioUri, text: item.word, stepCount: item.unitCount };
}

export function createSentenceCue(sentence: Sentence): ClipCue {
  return { audioUri: sentence.audioUri, text: sentence.text };
}

export function createBasketCue(basket: Basket): ClipCue {
  return { audioUri: basket.audioUri, highlightId: getBasketId(basket.sound) };
}

/** The prefix keeps a sound such as `pe` apart from an item id. */
export function getBasketId(sound: string): string {
  return `basket:${sound}`;
}

export function separateCues(cues: Cue[]): Cue[] {
  return cues.flatMap((cue) => [cue, SHORT_PAUSE]);
}
