export interface Recorder {
  /** Starts a recording and reports its level in dBFS (at most 0) about ten times a second. */
  start(onLevel: (levelDb: number) => void): Promise<void>;
  /** Returns the URI of the temporary file. Rejects when the recording failed or is empty. */
  stop(): Promise<string>;
}
