import type { Recorder } from '@/services/recording/recorder';

const LEVEL_INTERVAL_MS = 100;
const SILENCE_DB = -160;
const PREFERRED_MIME_TYPE = 'audio/mp4';

/** Returns a function that stops the meter. */
function startLevelMeter(stream: MediaStream, onLevel: (levelDb: number) => void): () => void {
  const context = new AudioContext();
  // The window spans the whole interval at 48 kHz, so a short sound is not missed.
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onLevel(Math.min(0, Math.max(SILENCE_DB, 10 * Math.log10(meanSquare))));
  }, LEVEL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    void context.close();
  };
}

/** Returns a function that stops the recording and resolves with its data. */
async function startRecording(onLevel: (levelDb: number) => void): Promise<() => Promise<Blob>> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const mimeType = MediaRecorder.isTypeSupported(PREFERRED_MIME_TYPE) ? PREFERRED_MIME_TYPE : '';
  const recorder = new MediaRecorder(stream, { mimeType });
  const recordedData = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', (event) => resolve(event.data));
  });
  const stopLevelMeter = startLevelMeter(stream, onLevel);
  recorder.start();

  return () => {
    stopLevelMeter();
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    return recordedData;
  };
}

/** In a browser, expo-audio offers its recorder only as a React hook. */
export function createBrowserRecorder(): Recorder {
  let activeRecording: ReturnType<typeof startRecording> | null = null;

  return {
    async start(onLevel) {
      activeRecording = startRecording(onLevel);
      await activeRecording;
    },
    async stop() {
      if (!activeRecording) throw new Error('stop() was called without a recording');
      const stopRecording = await activeRecording;
      activeRecording = null;

      const blob = await stopRecording();
      if (blob.size === 0) throw new Error('The recording is empty');
      return URL.createObjectURL(blob);
    },
  };
}
