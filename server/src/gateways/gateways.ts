import type { ProductionConfig } from '../config.js';
import type { Gateways } from '../dependencies.js';
import { createKannelSmsGateway } from './kannelSmsGateway.js';
import { createOpenAiLlmClient } from './openAiLlmClient.js';
import { createOpenAiTranscriber } from './openAiTranscriber.js';
import { createSmtpMailer } from './smtpMailer.js';

export function createGateways(config: ProductionConfig): Gateways {
  return {
    mailer: createSmtpMailer(config.smtp),
    smsGateway: createKannelSmsGateway(config.kannel),
    llmClient: createOpenAiLlmClient(config.llm),
    transcriber: createOpenAiTranscriber(config.transcription),
  };
}
