export interface Transcriber {
  /** Resolves to an empty string for silence, and rejects as soon as `signal` aborts. */
  transcribeAudio(audio: File, signal: AbortSignal): Promise<string>;
}
