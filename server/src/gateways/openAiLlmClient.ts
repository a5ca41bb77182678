import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import {
  type LlmClient,
  type SpaceReason,
  spaceReasonSchema,
  type StatedCriteria,
  statedCriteriaSchema,
} from './llmClient.js';
import { CRITERIA_PROMPT, REASONS_PROMPT } from './llmPrompts.js';
import { createOpenAiClient, type ModelServerConfig } from './openAiClient.js';

interface CompletionTask<Reply> {
  name: string;
  prompt: string;
  replySchema: z.ZodType<Reply>;
}

const MAX_REPLY_TOKEN_COUNT = 800;

const CRITERIA_TASK = { name: 'criteria', prompt: CRITERIA_PROMPT, replySchema: statedCriteriaSchema };
const REASONS_TASK = {
  name: 'reasons',
  prompt: REASONS_PROMPT,
  replySchema: z.object({ reasons: z.array(spaceReasonSchema) }),
};

export function createOpenAiLlmClient(config: ModelServerConfig): LlmClient {
  const client = createOpenAiClient(config);

  async function requestCompletion<Reply>(
    { name, prompt, replySchema }: CompletionTask<Reply>,
    input: object,
    signal: AbortSignal,
  ): Promise<Reply> {
    const completion = await client.chat.completions.parse(
      {
        model: config.model,
        temperature: 0,
        max_tokens: MAX_REPLY_TOKEN_COUNT,
        response_format: zodResponseFormat(replySchema, name),
        // User and listing text stay inside JSON strings, and never enter the system message.
        messages: [
          { role: 'system', content: prompt },
          { role: 'user', content: JSON.stringify(input) },
        ],
      },
      { signal },
    );
    const reply = completion.choices[0]?.message.parsed;
    if (!reply) throw new Error(`model ${config.model} returned a refusal or no content for task ${name}`);
    return reply;
  }

  return {
    parseCriteria(text, context, signal): Promise<StatedCriteria> {
      return requestCompletion(CRITERIA_TASK, { ...context, text }, signal);
    },
    async writeReasons(criteria, spaces, signal): Promise<SpaceReason[]> {
      const { reasons } = await requestCompletion(REASONS_TASK, { criteria, spaces }, signal);
      return reasons;
    },
  };
}
