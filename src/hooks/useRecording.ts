import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_MS } from '@/data/clipTimings';
import type { MediaField } from '@/domain/editor/itemDraft';
import type { ItemDraft } from '@/domain/schemas/draft';

import type { UpdateDraft } from './useDraft';
import { useMediaImport, type MediaImport } from './useMediaImport';
import { useServices, useStores } from './useStores';

/** A recording whose peak stays below this level holds no speech. */
const SILENCE_THRESHOLD_DB = -45;

export type RecordingField = Exclude<MediaField, 'imageUri'>;
type RecordingNotice = 'silent' | 'timeLimit' | 'recordingFailed';

export interface Recording {
  field: RecordingField;
  status: 'idle' | 'recording' | 'stopping';
  /** The levels in dBFS so far. A store of their own, so that only the meter renders again. */
  levels: StoreApi<number[]>;
  notice: RecordingNotice | null;
  mediaImport: MediaImport;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
}

/**
 * Records one clip of the draft. The time limit and leaving the foreground stop the recording and
 * keep it; closing the editor stops and drops it.
 */
export function useRecording(
  field: RecordingField,
  updateDraft: UpdateDraft<ItemDraft>,
): Recording {
  const { recorder, lifecycle, logger } = useServices();
  const { speech } = useStores();
  const mediaImport = useMediaImport(field, updateDraft);
  const [status, setStatus] = useState<Recording['status']>('idle');
  const [notice, setNotice] = useState<RecordingNotice | null>(null);
  const [levels] = useState(() => createStore<number[]>(() => []));
  const isRecordingRef = useRef(false);

  function reportFailure(error: unknown): void {
    logger.logError(`Could not record field="${field}"`, error);
    setNotice('recordingFailed');
  }

  async function startRecording(): Promise<void> {
    if (isRecordingRef.current) return;
    isRecordingRef.current = true;
    speech.getState().stopSpeech();
    levels.setState([], true);
    setNotice(null);
    setStatus('recording');
    try {
      await recorder.start((levelDb) => levels.setState((list) => [...list, levelDb], true));
    } catch (error) {
      isRecordingRef.current = false;
      reportFailure(error);
      setStatus('idle');
    }
  }

  async function finishRecording(stopNotice: RecordingNotice | null): Promise<void> {
    if (!isRecordingRef.current) return;
    isRecordingRef.current = false;
    setStatus('stopping');
    try {
      await mediaImport.importFile(await recorder.stop());
      const isSilent = levels.getState().every((levelDb) => levelDb < SILENCE_THRESHOLD_DB);
      setNotice(isSilent ? 'silent' : stopNotice);
    } catch (error) {
      reportFailure(error);
    }
    setStatus('idle');
  }

  const interruptRecording = useEffectEvent(finishRecording);

  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setTimeout(() => void interruptRecording('timeLimit'), MAX_RECORDING_MS);
    const removeListener = lifecycle.addActiveListener((isActive) => {
      if (!isActive) void interruptRecording(null);
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [status, lifecycle]);

  useEffect(
    () => () => {
      if (!isRecordingRef.current) return;
      isRecordingRef.current = false;
      recorder.stop().catch((error: unknown) => {
        logger.logError('Could not stop the abandoned recording', error);
      });
    },
    [recorder, logger],
  );

  const stopRecording = (): Promise<void> => finishRecording(null);
  return { field, status, levels, notice, mediaImport, startRecording, stopRecording };
}
