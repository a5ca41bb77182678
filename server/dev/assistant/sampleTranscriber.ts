import type { Transcriber } from '../../src/gateways/transcriber.js';

/** Recognises no speech: every recording gets the same transcript, which says that it is a sample. */
export const sampleTranscriber: Transcriber = {
  transcribeAudio: () => Promise.resolve('Sample transcript: a cabin for 4 under 40k a month'),
};
