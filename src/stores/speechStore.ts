import { createStore, type StoreApi } from 'zustand/vanilla';

import { getStepStartsMs } from '@/data/clipTimings';
import type { ClipCue, Cue } from '@/domain/cue';
import { createSoundtrack, type EffectName } from '@/services/audio/soundtrack';
import type { Services } from '@/services/services';

import type { SettingsStore } from './settingsStore';

/** A shorter pause is part of one utterance, so the music stays ducked during it. */
const MIN_SILENCE_MS = 1000;

export type SpeechResult =
  | { status: 'finished' | 'cancelled' }
  /** The clip that says `text` is missing or corrupt. */
  | { status: 'failed'; text: string };

interface SpeechState {
  isSpeaking: boolean;
  highlightId: string | null;
  litWagonCount: number;
  haveWagonsMoved: boolean;
  isAppActive: boolean;
  isMusicAllowed: boolean;
  /** Cancels the current script and plays `cues` in order. There is never a second voice. */
  speak(cues: Cue[]): Promise<SpeechResult>;
  stopSpeech(): void;
  playEffect(name: EffectName): void;
  setAppActive(isAppActive: boolean): void;
  setMusicAllowed(isMusicAllowed: boolean): void;
}
export type SpeechStore = StoreApi<SpeechState>;

const SILENT_STATE = { isSpeaking: false, highlightId: null };
const INITIAL_WAGON_STATE = { litWagonCount: 0, haveWagonsMoved: false };

/** The voice queue: it owns sequencing, pauses, cancellation and every timer of a script. */
export function createSpeechStore(services: Services, settings: SettingsStore): SpeechStore {
  const soundtrack = createSoundtrack(services);
  let scriptId = 0;
  let timers: ReturnType<typeof setTimeout>[] = [];
  let endPause = (): void => {};

  function clearTimers(): void {
    timers.forEach(clearTimeout);
    timers = [];
  }

  function cancelScript(): void {
    scriptId += 1;
    clearTimers();
    endPause();
    services.audio.voice.stop();
  }

  function playPause(pauseMs: number): Promise<void> {
    store.setState(pauseMs >= MIN_SILENCE_MS ? SILENT_STATE : { highlightId: null });
    return new Promise((resolve) => {
      endPause = resolve;
      timers.push(setTimeout(resolve, pauseMs));
    });
  }

  function showClip({ audioUri, highlightId, stepCount, movesWagons }: ClipCue): void {
    store.setState({ isSpeaking: true, highlightId: highlightId ?? null });
    if (movesWagons) store.setState({ haveWagonsMoved: true });
    if (stepCount === undefined) return;
    timers = getStepStartsMs(audioUri, stepCount).map((startMs, index) =>
      setTimeout(() => store.setState({ litWagonCount: index + 1 }), startMs),
    );
  }

  async function playScript(cues: Cue[]): Promise<SpeechResult> {
    const ownScriptId = scriptId;
    for (const cue of cues) {
      if ('pauseMs' in cue) {
        await playPause(cue.pauseMs);
        if (ownScriptId !== scriptId) return { status: 'cancelled' };
      } else {
        showClip(cue);
        const outcome = await soundtrack.playVoice(cue.audioUri);
        if (ownScriptId !== scriptId) return { status: 'cancelled' };
        if (outcome === 'failed' && cue.text !== undefined) {
          store.getState().stopSpeech();
          return { status: 'failed', text: cue.text };
        }
        if (cue.stepCount !== undefined) store.setState({ litWagonCount: cue.stepCount });
      }
      clearTimers();
    }
    store.setState(SILENT_STATE);
    return { status: 'finished' };
  }

  const store = createStore<SpeechState>((set, get) => ({
    ...SILENT_STATE,
    ...INITIAL_WAGON_STATE,
    isAppActive: true,
    isMusicAllowed: false,

    async speak(cues) {
      if (!get().isAppActive) return { status: 'cancelled' };
      cancelScript();
      set(INITIAL_WAGON_STATE);
      return playScript(cues);
    },

    stopSpeech() {
      cancelScript();
      set(SILENT_STATE);
    },

    playEffect(name) {
      if (get().isAppActive) soundtrack.playEffect(name);
    },

    setAppActive(isAppActive) {
      if (!isAppActive) {
        get().stopSpeech();
        services.audio.effects.stop();
      }
      set({ isAppActive });
    },

    setMusicAllowed: (isMusicAllowed) => set({ isMusicAllowed }),
  }));

  function applyMix(): void {
    const { isSpeaking, isAppActive, isMusicAllowed } = store.getState();
    soundtrack.applyMix({
      settings: settings.getState().settings,
      isSpeaking,
      isMusicAllowed: isMusicAllowed && isAppActive,
    });
  }

  settings.subscribe(applyMix);
  store.subscribe(applyMix);
  return store;
}
