import { z } from 'zod';

import { createTextSchema } from '../http/common.schemas.js';
import { createOpenAiClient, type ModelServerConfig } from './openAiClient.js';
import type { Transcriber } from './transcriber.js';

// About twice as much as a fast speaker says in 60 seconds.
const MAX_TRANSCRIPT_LENGTH = 2000;
// Whisper marks sound that is not speech as "[BLANK_AUDIO]" or "(wind blowing)".
const ANNOTATION_PATTERN = /\s*(\[.*?\]|\(.*?\))/g;

const transcriptionSchema = z.object({ text: createTextSchema(MAX_TRANSCRIPT_LENGTH) });

export function createOpenAiTranscriber(config: ModelServerConfig): Transcriber {
  const client = createOpenAiClient(config);
  return {
    async transcribeAudio(audio, signal): Promise<string> {
      const transcription = await client.audio.transcriptions.create(
        { file: audio, model: config.model, response_format: 'json' },
        { signal },
      );
      const { text } = transcriptionSchema.parse(transcription);
      return text.replace(ANNOTATION_PATTERN, '').replace(/\s+/g, ' ').trim();
    },
  };
}
